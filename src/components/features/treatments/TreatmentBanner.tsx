import type { ReactElement } from 'react'

export function TreatmentBanner(_props: { hiveId: string }): ReactElement | null {
  return null
}
