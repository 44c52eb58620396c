import type { Analysis } from '@/domain/records/attachments'

export type Result = Omit<Analysis, 'hiveId' | 'state'>

export interface Subject {
  /** An upright JPEG. */
  photoFile: Buffer
  /** The keeper's, such as "de". */
  language: string
  signal: AbortSignal
}

export interface Analyser {
  /** The longest that one analysis may take. */
  timeoutMs: number
  analyse(subject: Subject): Promise<Result>
}

/** The vision model failed, but the photo's quality had been measured. */
export class UnfinishedAnalysis extends Error {
  constructor(
    readonly measured: Result,
    cause: unknown,
  ) {
    super('The vision model failed', { cause })
  }
}
