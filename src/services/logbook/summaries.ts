import type { StoreApi } from 'zustand/vanilla'
import { SUMMARY_VERSION, summarizeHive, type HiveSummary } from '@/domain/hives/summary'
import { lastUnions } from '@/domain/work/colony'
import type { LogbookState, StoredRecord } from './logbookState'
import type { PageFiles } from './pageFiles'
import type { Pages } from './pages'
import { logged } from '../diagnostics/errorLog'

interface SummaryEntry {
  hiveId: string
  version: number
  op: number
  summary: HiveSummary
}

export type NotesListener = (hiveId: string, history: readonly StoredRecord[]) => void

const NAME = 'sum'
const keyOf = (entry: SummaryEntry): string => entry.hiveId

/** Each hive's summary, kept beside its history so that start-up and lists never read that. */
export class Summaries {
  readonly notesListeners = new Set<NotesListener>()
  private readonly updated: SummaryEntry[] = []

  private constructor(
    readonly pages: Pages<SummaryEntry>,
    private readonly state: StoreApi<LogbookState>,
  ) {}

  static async open(files: PageFiles, state: StoreApi<LogbookState>): Promise<Summaries> {
    // Unlike records, summaries can be made again, so an unreadable page is only a delay.
    const stored = await files.load(NAME, keyOf).catch(logged('reading summaries'))
    const pages = stored ?? files.blank(NAME, keyOf)
    const summaries = new Summaries(pages, state)
    summaries.publish(pages.values().filter(({ version }) => version === SUMMARY_VERSION))
    return summaries
  }

  /** Makes these hives' summaries again. Screens see them after the next `showUpdated`. */
  update(histories: ReadonlyMap<string, readonly StoredRecord[]>): void {
    const shown = this.state.getState().summaries
    const unions = lastUnions(shown)
    for (const [hiveId, history] of histories) {
      const entry = {
        hiveId,
        version: SUMMARY_VERSION,
        op: history.reduce((newest, { op = 0 }) => Math.max(newest, op), 0),
        summary: summarizeHive(history, unions.get(hiveId)?.at),
      }
      if (JSON.stringify(entry) === JSON.stringify(this.pages.get(hiveId))) continue
      this.pages.put(entry)
      this.updated.push(entry)
      if (entry.summary.noteStamp === (shown.get(hiveId)?.noteStamp ?? '')) continue
      this.notesListeners.forEach(listener => listener(hiveId, history))
    }
  }

  showUpdated(): void {
    this.publish(this.updated.splice(0))
  }

  /** The hives whose summary has yet to follow a union that was added, changed or deleted. */
  behindUnions(): string[] {
    const { summaries } = this.state.getState()
    const unions = lastUnions(summaries)
    const hiveIds: string[] = []
    summaries.forEach(({ work }, id) => work.emptiedAt !== unions.get(id)?.at && hiveIds.push(id))
    return hiveIds
  }

  private publish(entries: readonly SummaryEntry[]): void {
    if (entries.length === 0) return
    const summaries = new Map(this.state.getState().summaries)
    const hiveOps = new Map(this.state.getState().hiveOps)
    for (const { hiveId, summary, op } of entries) {
      summaries.set(hiveId, summary)
      if (op) hiveOps.set(hiveId, op)
    }
    this.state.setState({ summaries, hiveOps })
  }
}
