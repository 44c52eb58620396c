import type { ReactElement } from 'react'

export function ReminderWork(): ReactElement | null {
  return null
}
