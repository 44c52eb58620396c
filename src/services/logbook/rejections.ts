import type { StoreApi } from 'zustand/vanilla'
import { includesVersion } from '@/domain/records/merge'
import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { LogbookState, Rejection } from './logbookState'
import type { PageFiles } from './pageFiles'
import type { Pages } from './pages'
import { REJECTIONS } from './partitionNames'
import { logged } from '../diagnostics/errorLog'

const keyOf = ({ record }: Rejection): string => recordKey(record)

/** The records that the server rejected, each until a later version includes it. */
export class Rejections {
  private constructor(
    readonly pages: Pages<Rejection>,
    private readonly state: StoreApi<LogbookState>,
    /** The stored list could not be read, so only the server can say again what it rejects. */
    readonly wereLost: boolean,
  ) {
    this.publish()
  }

  static async open(files: PageFiles, state: StoreApi<LogbookState>): Promise<Rejections> {
    const stored = await files.load(REJECTIONS, keyOf).catch(logged('reading rejections', null))
    return new Rejections(stored ?? files.blank(REJECTIONS, keyOf), state, !stored)
  }

  add(rejection: Rejection): void {
    this.pages.put(rejection)
    this.publish()
  }

  /** `accepted` says that the server holds these versions, so an equal one also settles it. */
  settle(records: readonly AnyRecord[], accepted: boolean): void {
    const settled = records.filter(record => {
      const rejected = this.pages.get(recordKey(record))?.record
      if (!rejected || !includesVersion(record, rejected)) return false
      return accepted || record.writeId !== rejected.writeId
    })
    settled.forEach(record => this.pages.delete(recordKey(record)))
    if (settled.length > 0) this.publish()
  }

  private publish(): void {
    this.state.setState({ rejections: new Map(this.pages.values().map(it => [keyOf(it), it])) })
  }
}
