import { z } from 'zod'

const MOST_ENTRIES = 50
const MESSAGE_LENGTH = 200
const STACK_FRAMES = 4

export const errorLogSchema = z.array(
  z.object({
    /** The last time that it happened. */
    at: z.string(),
    times: z.number(),
    where: z.string(),
    what: z.string(),
  }),
)

export type ErrorLog = z.infer<typeof errorLogSchema>

let entries: ErrorLog = []
let onChange = (_log: ErrorLog): void => {}

/** Parsers and libraries quote their input, which may be a note, and addresses may hold secrets. */
function withoutPrivateText(message: string): string {
  return (message.split('\n', 1)[0] ?? '')
    .slice(0, MESSAGE_LENGTH)
    .replace(/["'`“‘«[{].*/, '…')
    .replace(/Bearer \S+|\S+@\S+|\w+:\/\/\S+|[\w-]{40,}/gi, '…')
}

function describe(error: unknown): string {
  if (!(error instanceof Object && 'message' in error)) return `A thrown ${typeof error}`
  const { name, message, stack = '' } = error as Error
  const frames = stack.replace(message, '').match(/[\w.-]+:\d+:\d+/g) ?? []
  return [`${name}: ${withoutPrivateText(String(message))}`, ...frames.slice(0, STACK_FRAMES)].join(
    '\n  at ',
  )
}

/** Notes a failure in the log that Sync status can share. `where` is fixed English text. */
export function logError(where: string, error: unknown): void {
  const what = describe(error)
  const same = entries.find(entry => entry.where === where && entry.what === what)
  const entry = { at: new Date().toISOString(), times: (same?.times ?? 0) + 1, where, what }
  entries = [...entries.filter(other => other !== same), entry].slice(-MOST_ENTRIES)
  // A day without signal fails thousands of times, which need not cost as many writes.
  if (Number.isInteger(Math.log2(entry.times))) onChange(entries)
}

/** For a failure that the app gets over: `work().catch(logged('reading a draft', null))`. */
export function logged<const T = undefined>(where: string, fallback?: T): (error: unknown) => T {
  return error => {
    logError(where, error)
    return fallback as T
  }
}

/** Puts `earlier` before what this run has logged, and tells `keep` of every change. */
export function continueErrorLog(earlier: ErrorLog, keep: (log: ErrorLog) => void): void {
  const hasNew = entries.length > 0
  entries = [...earlier, ...entries].slice(-MOST_ENTRIES)
  onChange = keep
  if (hasNew) keep(entries)
}

export function clearErrorLog(): void {
  entries = []
}

/** Newest first. Empty if nothing has failed. */
export function errorLogText(): string {
  return entries
    .map(({ at, times, where, what }) => `${at} ${where} (${times}×)\n${what}\n`)
    .reverse()
    .join('\n')
}
