import { useState, type ReactElement } from 'react'
import { Choice, NothingYet } from '@/components/ui'
import { trendPeriods, trendsOf } from '@/domain/inspection/trends'
import type { AnyRecord } from '@/domain/records/record'
import type { Hemisphere } from '@/domain/time/seasons'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { ProGate } from '../plans/ProGate'
import { TrendChart } from './TrendChart'

interface HiveTrendsProps {
  history: readonly AnyRecord[]
  hemisphere: Hemisphere
}

export function HiveTrends({ history, hemisphere }: HiveTrendsProps): ReactElement {
  const { t } = useTranslation()
  const [chosen, choose] = useState('')
  const periods = trendPeriods(history, useToday(), hemisphere)
  const period = periods.find(({ season }) => season === chosen) ?? periods[0]
  return (
    <ProGate feature="trends">
      {period ? (
        <>
          <Choice
            label={t('yields.season')}
            options={periods.map(({ season = '' }) => ({
              value: season,
              label: season || t('trend.lastYear'),
            }))}
            value={period.season ?? ''}
            onChange={choose}
          />
          {trendsOf(history, period).map(trend => (
            <TrendChart key={trend.measure} trend={trend} />
          ))}
        </>
      ) : (
        <NothingYet icon="chart-line" title={t('age.never')} text={t('hive.noHistoryText')} />
      )}
    </ProGate>
  )
}
