import pLimit from 'p-limit'
import { mapInSteps } from '@/domain/lists/steps'
import { liveOfType, recordKey, type AnyRecord, type RecordOf } from '@/domain/records/record'
import type { RecordType } from '@/domain/records/registry'
import { forgetPhotoFile } from '../attachments/photoCache'
import type { Logbook } from '../logbook/logbook'
import { CORE_PARTITION, hivePartition } from '../logbook/partitionNames'
import type { PhotoFiles } from '../storage/photoFiles'
import { deletedRecord } from '../writes/recordWrites'
import type { ImportPlan } from './importPlan'
import { forgetImport, importedKeys, noteImport, openJournal, type PastImport } from './journal'
import { paced, type OnProgress } from '../pacing'

interface Stores {
  logbook: Logbook
  photos: PhotoFiles
}

const RECORDS_PER_SAVE = 1000
/** These follow from other records, so they are no reason to keep a hive. */
const DERIVED_TYPES = ['weather', 'analysis']

// An import goes on after its screen is left, and the next must not start beside it.
const oneAtATime = pLimit(1)

async function saveInSteps(
  writes: readonly (() => AnyRecord)[],
  save: (records: AnyRecord[]) => Promise<unknown>,
  onProgress: OnProgress,
): Promise<void> {
  for (let done = 0; done < writes.length; done += RECORDS_PER_SAVE) {
    onProgress(done / writes.length)
    const step = writes.slice(done, done + RECORDS_PER_SAVE)
    await save(await paced(mapInSteps(step, write => write())))
  }
}

export function runImport(
  { logbook, photos }: Stores,
  source: Pick<PastImport, 'id' | 'fileName'>,
  { writes, photoFiles }: ImportPlan,
  onProgress: OnProgress,
): Promise<void> {
  return oneAtATime(async () => {
    // Rejects in the demo, before anything is noted.
    await logbook.commit([])
    const entry = { ...source, at: new Date().toISOString() }
    await noteImport(logbook.deviceOnly, { ...entry, finished: false })
    const note = await openJournal(logbook.deviceOnly, source.id)
    // Before their records, which set off the uploads.
    for (const [id, bytes] of photoFiles ?? []) await photos.write(id, bytes.slice().buffer)
    await saveInSteps(
      writes,
      records => note(records).then(() => logbook.save(records)),
      onProgress,
    )
    await noteImport(logbook.deviceOnly, { ...entry, finished: true })
  })
}

/** What the import added, less the hives and apiaries that hold something recorded since. */
async function recordsToUndo(logbook: Logbook, id: string): Promise<AnyRecord[]> {
  const added = await importedKeys(logbook.deviceOnly, id)
  const wasAdded = (name: string, record: AnyRecord): boolean =>
    !!added.get(name)?.has(recordKey(record))
  const core = await logbook.read([CORE_PARTITION])
  const addedCore = core.filter(record => wasAdded(CORE_PARTITION, record))
  const hives = new Map(liveOfType(addedCore, 'hive').map(hive => [hivePartition(hive.id), hive]))

  const found: AnyRecord[][] = []
  for (const name of new Set([...added.keys(), ...hives.keys()])) {
    if (name === CORE_PARTITION) continue
    const live = (await logbook.read([name])).filter(({ deletedAt }) => !deletedAt)
    const gone = new Set(live.filter(record => wasAdded(name, record)))
    const owners = new Set([...gone].map(record => record.id))
    for (const photo of liveOfType(live, 'photo')) {
      if (owners.has(photo.data.inspectionId ?? photo.data.actionId ?? '')) gone.add(photo)
    }
    if (live.some(record => !gone.has(record) && !DERIVED_TYPES.includes(record.type)))
      hives.delete(name)
    found.push([...gone])
  }
  const staying = liveOfType(core, 'hive').filter(hive => !hives.has(hivePartition(hive.id)))
  const inUse = new Set(staying.map(({ data }) => data.apiaryId))
  const apiaries = liveOfType(addedCore, 'apiary').filter(apiary => !inUse.has(apiary.id))
  return [...found.flat(), ...hives.values(), ...apiaries]
}

export function undoImport(
  { logbook, photos }: Stores,
  id: string,
  onProgress: OnProgress,
): Promise<void> {
  return oneAtATime(async () => {
    const records = await recordsToUndo(logbook, id)
    const writes = records.map(record => () => deletedRecord(record as RecordOf<RecordType>))
    await saveInSteps(writes, step => logbook.save(step), onProgress)
    for (const photo of liveOfType(records, 'photo')) await forgetPhotoFile(photos, photo.id)
    await forgetImport(logbook.deviceOnly, id)
  })
}
