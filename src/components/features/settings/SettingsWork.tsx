import type { ReactElement } from 'react'

export function SettingsWork(): ReactElement | null {
  return null
}
