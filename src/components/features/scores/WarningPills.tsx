import type { ReactElement } from 'react'
import { Pill } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useWarnings } from '@/hooks/useWarnings'

export const WARNING_ICONS = {
  weakening: 'trending-down',
  noQueen: 'crown-outline',
  mitesRising: 'trending-up',
  recountMites: 'bug-outline',
} as const

export function WarningPills({ hive }: { hive: HiveRecord }): ReactElement {
  return (
    <>
      {useWarnings(hive).map(({ kind, short }) => (
        <Pill key={kind} tone="warning" icon={WARNING_ICONS[kind]} label={short} />
      ))}
    </>
  )
}
