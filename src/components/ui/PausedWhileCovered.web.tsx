import { useIsFocused } from 'expo-router'
import { Activity, type ReactElement, type ReactNode } from 'react'

/** A covered screen has no size here, so a list would take its rows for 0 high and draw them all. */
export function PausedWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
}
