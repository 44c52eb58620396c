import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText, Card, Figure } from '@/components/ui'
import { space } from '@/constants/theme'
import { lifetimeKg } from '@/domain/harvests/yields'
import { FEEDS } from '@/domain/records/work'
import type { Hemisphere } from '@/domain/time/seasons'
import { seasonFeed } from '@/domain/work/feed'
import { useFormats } from '@/hooks/useFormats'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'

interface HiveTotalsProps {
  hiveId: string
  hemisphere: Hemisphere
}

/** The honey that the hive has given, and what it was fed this season. */
export function HiveTotals({ hiveId, hemisphere }: HiveTotalsProps): ReactElement | null {
  const { t } = useTranslation()
  const text = useWorkText()
  const formats = useFormats()
  const { work, harvests } = useHiveSummary(hiveId) ?? {}
  const fed = seasonFeed(work?.feed, useToday(), hemisphere)
  if (!harvests && !fed) return null
  const feeds = fed && [
    t('common.pair', { name: t('work.seasonFeed'), value: fed.times }),
    ...FEEDS.filter(feed => fed[feed]).map(feed => text.feed(feed, fed[feed])),
  ]
  return (
    <Card style={styles.card}>
      {harvests && (
        <Figure
          name={t('harvest.lifetime')}
          value={formats.measure('weight', lifetimeKg(harvests))}
        />
      )}
      {feeds && <AppText variant="caption">{feeds.join(' · ')}</AppText>}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.xs } })
