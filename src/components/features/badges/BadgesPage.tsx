import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Page, PageScroll, PartitionStatus } from '@/components/ui'
import { badgeStandings } from '@/domain/badges/badges'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTypePartition } from '@/hooks/usePartition'
import { useSession } from '@/hooks/useSession'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'
import { mergedBadges, ownBadges } from '@/services/writes/badgeWrites'
import { BadgeCard } from './BadgeCard'

export function BadgesPage(): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('badge')
  const summaries = useSummaries()
  const { logbook } = useSession()
  const own = useQuery({ queryKey: ['ownBadges'], queryFn: () => ownBadges(logbook), gcTime: 0 })
  const records = mergedBadges([...partition.records, ...(own.data ?? [])])
  const standings = badgeStandings(useHiveIndex(), summaries, records)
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
