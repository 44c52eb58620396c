import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { FEEDS } from '@/domain/records/work'
import { hemisphereOf } from '@/domain/time/seasons'
import { seasonFeed } from '@/domain/work/feed'
import { queenYearOf } from '@/domain/work/queen'
import { useHiveIndex, useHiveSummary } from '@/hooks/useLogbook'
import { useSettings } from '@/hooks/useSettings'
import { useToday } from '@/hooks/useToday'
import { useWorkText } from '@/hooks/useWorkText'

/** Where the hive stands, its queen and supers, and what it was fed this season. */
export function HiveFacts({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const text = useWorkText()
  const work = useHiveSummary(hive.id)?.work
  const apiary = useHiveIndex().apiaryById.get(hive.data.apiaryId)?.data
  const fed = seasonFeed(work?.feed, useToday(), hemisphereOf(apiary, useSettings()))
  const year = queenYearOf(hive.data, work)
  const facts = [
    apiary?.name,
    hive.data.type,
    year && text.queen(year),
    work?.supers && t('work.supersOn', { count: work.supers }),
  ]
  const feeds = fed && [
    t('common.pair', { name: t('work.seasonFeed'), value: fed.times }),
    ...FEEDS.filter(feed => fed[feed]).map(feed => text.feed(feed, fed[feed])),
  ]
  return (
    <>
      <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
      {feeds && <AppText variant="caption">{feeds.join(' · ')}</AppText>}
    </>
  )
}
