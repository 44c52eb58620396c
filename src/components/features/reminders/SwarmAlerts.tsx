import type { ReactElement } from 'react'

export function SwarmAlerts(): ReactElement | null {
  return null
}
