import type { ReactElement } from 'react'

export function HealthPage(): ReactElement | null {
  return null
}
