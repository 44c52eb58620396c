import type { Plan } from '@/domain/billing/plans'
import { activeHives, indexHives } from '@/domain/hives/hiveIndex'
import { inNumberingOrder, isServerIssued, photoPath, recordIn } from '@/domain/import/download'
import { pastTheCap } from '@/domain/import/homes'
import { groupedInSteps } from '@/domain/lists/grouping'
import { sortByName } from '@/domain/lists/naturalOrder'
import { mapInSteps } from '@/domain/lists/steps'
import { liveOfType, recordKey, type AnyRecord, type RecordOf } from '@/domain/records/record'
import type { RecordType } from '@/domain/records/registry'
import { hiveIndexOf, settingsRecordOf } from '../logbook/coreRecords'
import type { Logbook } from '../logbook/logbook'
import { CORE_PARTITION, partitionOf } from '../logbook/partitionNames'
import type { PhotoFiles } from '../storage/photoFiles'
import { editedRecord, newRecord } from '../writes/recordWrites'
import type { ImportPlan } from './importPlan'
import type { Download } from './openFile'
import { between, pace, paced, type OnProgress } from '../pacing'

export interface DownloadPlan extends ImportPlan {
  /** The start of each entry that this app cannot read, which gives its type and id. */
  unread: string[]
}

/** The file's records that the log lacks or has deleted. What the log holds is left as it is. */
async function lacking(
  logbook: Logbook,
  records: AnyRecord[],
  onProgress: OnProgress,
): Promise<AnyRecord[]> {
  const partitions = new Map([
    [CORE_PARTITION, [] as AnyRecord[]],
    ...(await paced(groupedInSteps(records, partitionOf))),
  ])
  const found: AnyRecord[][] = []
  for (const [name, wanted] of partitions) {
    const held = new Map((await logbook.read([name])).map(record => [recordKey(record), record]))
    const missing = wanted.flatMap(record => {
      const after = held.get(recordKey(record))
      if (!after) return record
      const { type, id, data } = record as RecordOf<RecordType>
      return after.deletedAt && !record.deletedAt ? newRecord(type, data, { id, after }) : []
    })
    await pace(onProgress, found.push(missing) / partitions.size)
  }
  return found.flat()
}

/** The language and units that were chosen here stand. Only what is blank is filled in. */
function filledSettings(logbook: Logbook, records: readonly AnyRecord[]): AnyRecord[] {
  const current = settingsRecordOf(logbook.state.getState())
  const given = Object.entries(liveOfType(records, 'settings')[0]?.data ?? {})
  const held: Record<string, unknown> = current?.data ?? {}
  const blanks = given.filter(([name, value]) => value && !held[name])
  return current && blanks.length > 0 ? [editedRecord(current, Object.fromEntries(blanks))] : []
}

export async function planDownload(
  { logbook, photos }: { logbook: Logbook; photos: PhotoFiles },
  { entries, files }: Download,
  plan: Plan,
  onProgress: OnProgress,
): Promise<DownloadPlan> {
  const read = await paced(mapInSteps(entries, recordIn), between(0, 0.5, onProgress))
  const file = read.filter(record => record !== null)
  const records = file.filter(record => !isServerIssued(record))
  const missing = await lacking(logbook, records, between(0.5, 1, onProgress))
  await pace()

  const inFile = indexHives(records)
  const added = new Set(liveOfType(missing, 'hive').map(({ id }) => id))
  const active = sortByName(activeHives(inFile)).filter(({ id }) => added.has(id))
  const capped = pastTheCap(
    active.map(({ id, data }) => ({ id, apiaryId: data.apiaryId })),
    hiveIndexOf(logbook.state.getState()),
    plan,
  )
  const withinCap = (record: AnyRecord): AnyRecord =>
    record.type === 'hive' && capped.has(record.id)
      ? editedRecord(record as RecordOf<'hive'>, { status: 'archived' })
      : record

  const photoFiles = new Map<string, Uint8Array>()
  for (const { id } of liveOfType(records, 'photo')) {
    const bytes = files[photoPath(id)]
    if (bytes && !(await photos.formPartOf(id))) photoFiles.set(id, bytes)
  }
  await pace()
  const inOrder = [...filledSettings(logbook, records), ...inNumberingOrder(missing, file)]
  const writes = await paced(mapInSteps(inOrder, record => () => withinCap(record)))
  const liveCount = (some: AnyRecord[]): number => some.filter(({ deletedAt }) => !deletedAt).length
  return {
    // A later part of a large download adds only photo files.
    count: liveCount(missing) || photoFiles.size,
    known: liveCount(records) - liveCount(missing),
    unread: read.flatMap((record, index) =>
      record ? [] : JSON.stringify(entries[index]).slice(0, 80),
    ),
    newHives: [...inFile.hivesByApiary].flatMap(([apiaryId, hives]) => {
      const apiary = inFile.apiaryById.get(apiaryId)?.data.name ?? ''
      const fresh = hives.filter(({ id }) => added.has(id))
      return fresh.map(({ id, data }) => ({ name: data.name, apiary, capped: capped.has(id) }))
    }),
    writes,
    photoFiles,
  }
}
