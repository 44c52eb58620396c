import type { ReactElement } from 'react'

export function TreatmentSchedule(): ReactElement | null {
  return null
}
