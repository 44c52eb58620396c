import { create } from 'zustand'
import { describeError } from '@/lib/errorText'
import type { Receipt } from '@/services/logbook/logbookState'

const SHOWN_MS = 6000
const SHOWN_WITH_ACTION_MS = 15_000

export interface Notice {
  /** With a receipt the notice reads "Saved locally", then "Synced", above its text. */
  receipt?: Receipt
  text?: string
  failed?: boolean
  action?: { label: string; run: () => void }
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }))

let timer: ReturnType<typeof setTimeout> | undefined

export function dismissNotice(): void {
  clearTimeout(timer)
  useNoticeStore.setState({ notice: null })
}

export function notify(notice: Notice): void {
  clearTimeout(timer)
  timer = setTimeout(dismissNotice, notice.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS)
  useNoticeStore.setState({ notice })
}

/** For work that a tap starts outside a form: `save(records).catch(notifyFailure)`. */
export function notifyFailure(error: unknown): void {
  notify({ failed: true, text: describeError(error) })
}
