import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Page, PageScroll, ShelfStatus } from '@/components/ui'
import { badgeStandings } from '@/domain/badges/badges'
import { useYards } from '@/hooks/useLogbook'
import { useTypeShelf } from '@/hooks/useShelf'
import { useSummaries } from '@/hooks/useSummaries'
import { BadgeCard } from './BadgeCard'

export function BadgesPage(): ReactElement {
  const { t } = useTranslation()
  const shelf = useTypeShelf('badge')
  const summaries = useSummaries()
  const standings = badgeStandings(useYards(), summaries, shelf.records)
  return (
    <Page title={t('badges.title')} parent="/settings">
      <ShelfStatus shelf={shelf}>
        <PageScroll>
          {standings.map(standing => (
            <BadgeCard key={standing.code} standing={standing} />
          ))}
        </PageScroll>
      </ShelfStatus>
    </Page>
  )
}
