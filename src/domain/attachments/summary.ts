import { allOfType, type AnyRecord } from '../records/record'
import { unsentPhotos } from './photos'
import { weatherGaps } from './weather'

/** Stands for a list of outstanding work, however long, without holding it. */
interface Backlog {
  newest: number
  /** Changes when the list does, so that work which could not be done is not looked at again. */
  mark: number
}

export interface AttachmentSummary {
  /** Photos whose photo file has not reached the server. */
  photos: Backlog | null
  /** Inspections that lack the weather of their time, and moves, whose edits can outdate some. */
  weather: Backlog | null
}

function backlogOf(times: readonly number[]): Backlog | null {
  if (times.length === 0) return null
  return {
    newest: times.reduce((a, b) => Math.max(a, b)),
    mark: times.reduce((sum, time) => (sum + time) % 2 ** 31, 0),
  }
}

const writtenAt = ({ updatedAt }: AnyRecord): number => Date.parse(updatedAt)

export function summarizeAttachments(history: readonly AnyRecord[]): AttachmentSummary {
  const moves = allOfType(history, 'action').filter(({ data }) => 'toApiaryId' in data)
  return {
    photos: backlogOf(unsentPhotos(history).map(writtenAt)),
    weather: backlogOf([...weatherGaps(history).map(({ time }) => time), ...moves.map(writtenAt)]),
  }
}
