import type { Analysis } from '../records/attachments'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'

export type PhotoRecord = RecordOf<'photo'>
export type PhotoSize = 'full' | 'thumbnail'

const FINDINGS = ['clear', 'blurry', 'dark', 'glare'] as const
export type Finding = (typeof FINDINGS)[number]

/** The id of the inspection or action that a photo belongs to. */
export function ownerIdOf({ data }: PhotoRecord): string {
  return data.inspectionId ?? data.actionId ?? ''
}

/** In the same order on every device. */
export function photosOf(ownerId: string, history: readonly AnyRecord[]): PhotoRecord[] {
  return liveOfType(history, 'photo')
    .filter(photo => ownerIdOf(photo) === ownerId)
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt) || (a.id < b.id ? -1 : 1))
}

/** Undefined until the photo file has reached the server. */
export function analysisOf(photoId: string, history: readonly AnyRecord[]): Analysis | undefined {
  return liveOfType(history, 'analysis').find(({ id }) => id === photoId)?.data
}

/** Leaves out codes that only a newer app has words for. */
export function knownFindings({ findings }: Analysis): Finding[] {
  return FINDINGS.filter(finding => findings.includes(finding))
}

export function unsentPhotos(history: readonly AnyRecord[]): PhotoRecord[] {
  const received = new Set(liveOfType(history, 'analysis').map(({ id }) => id))
  const unsent = liveOfType(history, 'photo').filter(({ id }) => !received.has(id))
  if (unsent.length === 0) return unsent
  const owners = [...liveOfType(history, 'inspection'), ...liveOfType(history, 'action')]
  const ownerIds = new Set(owners.map(({ id }) => id))
  return unsent.filter(photo => ownerIds.has(ownerIdOf(photo)))
}
