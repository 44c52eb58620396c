import type { ReactElement } from 'react'

export function LifetimeYield(_props: { hiveId: string }): ReactElement | null {
  return null
}
