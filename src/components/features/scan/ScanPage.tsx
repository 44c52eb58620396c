import type { ReactElement } from 'react'

export function ScanPage(): ReactElement | null {
  return null
}
