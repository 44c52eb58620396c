import type { AnyRecord } from '../records/record'

export type AttachmentSummary = null

export function summarizeAttachments(_history: readonly AnyRecord[]): AttachmentSummary {
  return null
}
