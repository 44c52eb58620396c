import type { ReactElement } from 'react'
import { trendsOf } from '@/domain/inspection/trends'
import type { AnyRecord } from '@/domain/records/record'
import { ProGate } from '../plans/ProGate'
import { TrendChart } from './TrendChart'

export function HiveTrends({ history }: { history: readonly AnyRecord[] }): ReactElement {
  return (
    <ProGate feature="trends">
      {trendsOf(history).map(trend => (
        <TrendChart key={trend.measure} trend={trend} />
      ))}
    </ProGate>
  )
}
