import type { ReactElement } from 'react'

export function ReminderSettings(): ReactElement | null {
  return null
}
