import { strToU8, zipSync, type Zippable } from 'fflate'
import { photoPath, RECORDS_PATH } from '@/domain/import/download'
import { liveOfType, type AnyRecord } from '@/domain/records/record'
import { fetchAccountData } from '../api/account'
import type { Http } from '../api/http'
import { downloadPhoto, listMissingPhotoFiles } from '../api/photos'

/** A phone holds a whole zip file in memory, both to write it and to read it. */
const PHOTO_BYTES_PER_PART = 100_000_000

/**
 * Hands `share` the account as zip files, numbered from 1: just one, unless the photos are many.
 * Each has all the records, so they can be imported in any order. Gives how many photo files the
 * server lacks.
 */
export async function packDownload(
  http: Http,
  share: (zip: Uint8Array<ArrayBuffer>, part: number) => Promise<void>,
  bytesPerPart = PHOTO_BYTES_PER_PART,
): Promise<number> {
  const data = await fetchAccountData(http)
  const json = strToU8(JSON.stringify(data))
  const lacking = new Set(await listMissingPhotoFiles(http))
  const waiting = liveOfType(data.records as AnyRecord[], 'photo')
    .map(({ id }) => id)
    .filter(id => !lacking.has(id))
  for (let part = 1; part === 1 || waiting.length > 0; part++) {
    const files: Zippable = { [RECORDS_PATH]: [json, { level: 1 }] }
    for (let size = 0, id; size < bytesPerPart && (id = waiting.pop());) {
      const bytes = new Uint8Array(await downloadPhoto(http, id, 'full'))
      files[photoPath(id)] = [bytes, { level: 0 }]
      size += bytes.length
    }
    await share(zipSync(files), part)
  }
  return lacking.size
}
