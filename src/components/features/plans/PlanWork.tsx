import type { ReactElement } from 'react'

export function PlanWork(): ReactElement | null {
  return null
}
