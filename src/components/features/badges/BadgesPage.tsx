import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Page, PageScroll, PartitionStatus } from '@/components/ui'
import { badgeStandings } from '@/domain/badges/badges'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTypePartition } from '@/hooks/usePartition'
import { useSummaries } from '@/hooks/useSummaries'
import { BadgeCard } from './BadgeCard'

export function BadgesPage(): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('badge')
  const summaries = useSummaries()
  const standings = badgeStandings(useHiveIndex(), summaries, partition.records)
  return (
    <Page title={t('badges.title')} parent="/settings">
      <PartitionStatus partition={partition}>
        <PageScroll>
          {standings.map(standing => (
            <BadgeCard key={standing.code} standing={standing} />
          ))}
        </PageScroll>
      </PartitionStatus>
    </Page>
  )
}
