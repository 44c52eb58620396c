import type { ReactElement } from 'react'

export function DueReminders(): ReactElement | null {
  return null
}
