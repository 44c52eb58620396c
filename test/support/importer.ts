import { doubtsOf, isSettled, readingOf } from '@/domain/import/doubts'
import { liveOfType } from '@/domain/records/record'
import { dayOf } from '@/domain/time/days'
import { openFile } from '@/services/import/openFile'
import { planDownload } from '@/services/import/planDownload'
import { planSheet } from '@/services/import/planSheet'
import { runImport, undoImport } from '@/services/import/runImport'
import { Logbook } from '@/services/logbook/logbook'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { finished } from '@/domain/lists/steps'

const quiet = () => {}

/** A device that holds `records`, and imports files as the screen does. */
export async function anImporter(records = [], storage = createMemoryStorage()) {
  const logbook = await Logbook.open(storage)
  await logbook.save(records)
  const photoFiles = new Map()
  const photos = {
    write: async (id, bytes) => void photoFiles.set(id, new Blob([bytes])),
    formPartOf: async id => photoFiles.get(id) ?? null,
    remove: async id => void photoFiles.delete(id),
  }
  const stores = { logbook, photos }

  /** `changes` holds the keeper's changes to columns, by header. */
  async function preview(file, { plan = 'pro', sheet = undefined, changes = {}, ...given } = {}) {
    const opened = await openFile(typeof file === 'string' ? new TextEncoder().encode(file) : file)
    if (opened.entries) return planDownload(stores, opened, plan, quiet)
    const { own, options, suggested } = opened
    const { table, columns: offered } = options[sheet ?? suggested]
    const columns = offered.map(one => ({ ...one, ...changes[one.header] }))
    const today = dayOf(Date.now())
    const doubts = finished(doubtsOf(table, columns, today))
    const replies = { apiary: { name: 'Orchard' }, ...given }
    const request = { table, own, plan, columns, ...readingOf(doubts, replies, today) }
    const asks = !isSettled(doubts, replies)
    return { ...(await planSheet(logbook, request, quiet)), columns, doubts, asks }
  }

  async function bring(file, { onProgress = quiet, ...replies } = {}) {
    const plan = await preview(file, replies)
    if (plan.asks) throw new Error('A question is open')
    await runImport(stores, { id: 'file', fileName: 'file' }, plan, onProgress)
    return plan
  }

  const all = () => logbook.read(logbook.partitionNames())
  /** The data of the live records of a type, oldest first. */
  const live = async type =>
    liveOfType(await all(), type)
      .map(({ data }) => data)
      .sort((a, b) => `${a.at} ${a.name}`.localeCompare(`${b.at} ${b.name}`))

  return { ...stores, preview, bring, all, live, undo: () => undoImport(stores, 'file', quiet) }
}
