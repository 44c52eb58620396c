import type { ReactNode } from 'react'

/** Options for a screen that leaves the one behind it laid out, as a phone's all do. */
export const COVERING = {}

/** A phone's own navigator hides a covered screen. */
export function Coverable({ children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  return children
}
