import { joinedBytes } from '@/domain/documents/bytes'
import { entriesIn, photoPath, RECORDS_PATH } from '@/domain/import/download'
import { liveOfType, type AnyRecord } from '@/domain/records/record'
import { fetchAccountData } from '../api/account'
import { ApiFailure, type Http } from '../api/http'
import { downloadPhoto, listMissingPhotoFiles } from '../api/photos'
import { between, paced, type OnProgress } from '../pacing'
import { zipped } from './zip'

/** A phone holds a whole zip file in memory, both to write it and to read it. */
const PHOTO_BYTES_PER_PART = 100_000_000

const READING_SHARE = 0.2

async function photoIdsIn(json: string, onProgress: OnProgress): Promise<string[]> {
  const ids: string[] = []
  const steps = entriesIn(json, entries =>
    liveOfType(entries as AnyRecord[], 'photo').forEach(({ id }) => ids.push(id)),
  )
  // Anything else came from a proxy or a captive portal.
  await paced(steps, onProgress).catch(() => Promise.reject(new ApiFailure('unreachable')))
  return ids
}

/**
 * Hands `share` the account as zip files, numbered from 1: just one, unless the photos are many.
 * Each has all the records, so they can be imported in any order. Gives how many photo files the
 * server lacks.
 */
export async function packDownload(
  http: Http,
  share: (zip: Uint8Array<ArrayBuffer>, part: number) => Promise<void>,
  onProgress: OnProgress,
  bytesPerPart = PHOTO_BYTES_PER_PART,
): Promise<number> {
  const json = await fetchAccountData(http)
  const photoIds = await photoIdsIn(json, between(0, READING_SHARE, onProgress))
  const lacking = new Set(await listMissingPhotoFiles(http))
  const waiting = photoIds.filter(id => !lacking.has(id))
  // Packing the records counts as much as one photo.
  const total = waiting.length + 1
  const onPacked = between(READING_SHARE, 1, onProgress)
  for (let part = 1; part === 1 || waiting.length > 0; part++) {
    const files: Record<string, string | Uint8Array> = { [RECORDS_PATH]: json }
    for (let size = 0, id; size < bytesPerPart && (id = waiting.pop());) {
      const bytes = new Uint8Array(await downloadPhoto(http, id, 'full'))
      files[photoPath(id)] = bytes
      size += bytes.length
      onPacked((total - waiting.length - 1) / total)
    }
    const onZipped = waiting.length > 0 ? undefined : between(1 - 1 / total, 1, onPacked)
    await share(await paced(joinedBytes(await paced(zipped(files), onZipped))), part)
  }
  return lacking.size
}
