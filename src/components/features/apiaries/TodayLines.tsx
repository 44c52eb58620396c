import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Chip, ChipRow } from '@/components/ui'
import type { DayPlan } from '@/domain/apiaries/dayPlan'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { concernsOf } from '@/domain/search/concerns'
import type { Group } from '@/domain/lists/grouping'
import { destinationOf, hivesOf, rowKey, type Reminder } from '@/domain/reminders/reminders'
import { useFormats } from '@/hooks/useFormats'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useOutlook } from '@/hooks/useWarnings'
import { concernName } from '@/lib/concernText'
import { placeText, reminderTitle } from '@/lib/reminderText'
import { listed, unbroken } from '@/lib/timelineText'
import { openDestination } from '../reminders/openDestination'
import { TodayLine } from './TodayLine'

/** So that the apiaries begin on a small phone's first screen. */
const MOST_LINES = 3
/** What fits on two lines in every language. The hive's card has the rest. */
const MOST_CONCERNS = 2

function DueLine({ row }: { row: Group<Reminder> }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const [{ day, apiary, job }] = row
  const isLate = day < useToday()
  const place = placeText(apiary, hivesOf(row), { t, formats })
  return (
    <TodayLine
      icon={job ? 'clipboard-check-outline' : 'bell-ring-outline'}
      tone="warning"
      title={reminderTitle(row[0], { t, formats })}
      detail={isLate ? `${place} · ${unbroken(formats.day(day))}` : place}
      onPress={() => openDestination(destinationOf(row))}
    />
  )
}

function AttentionLine({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const outlook = useOutlook()
  const concerns = listed(
    concernsOf(hive, outlook)
      .slice(0, MOST_CONCERNS)
      .map(concern => concernName(concern, t)),
  )
  const score = outlook.summaries.get(hive.id)?.latest?.score
  const name = outlook.hiveIndex.apiaryById.get(hive.data.apiaryId)?.data.name
  return (
    <TodayLine
      icon="heart-pulse"
      tone="bad"
      title={concerns || t('score.value', { score })}
      detail={t('common.pair', { name, value: hive.data.name })}
      onPress={() => router.push(`/hive/${hive.id}`)}
    />
  )
}

function openAttention(): void {
  router.navigate({ pathname: '/health-board', params: { apiary: '', flag: 'attention' } })
}

/** The first few things due and hives that need attention, and the way to the rest of each. */
export function TodayLines({ plan: { due, attention } }: { plan: DayPlan }): ReactElement {
  const { t } = useTranslation()
  const rows = due.slice(0, MOST_LINES - Math.min(attention.length, 1))
  const hives = attention.slice(0, MOST_LINES - rows.length)
  const moreRows = due.length - rows.length
  const moreHives = attention.length - hives.length
  return (
    <>
      {rows.map(row => (
        <DueLine key={rowKey(row[0])} row={row} />
      ))}
      {hives.map(hive => (
        <AttentionLine key={hive.id} hive={hive} />
      ))}
      {moreRows + moreHives > 0 && (
        <ChipRow>
          {moreRows > 0 && (
            <Chip
              label={t('reminders.more', { total: moreRows })}
              onPress={() => router.push('/reminders')}
            />
          )}
          {moreHives > 0 && (
            <Chip
              label={t('round.attentionCount', { total: attention.length })}
              onPress={openAttention}
            />
          )}
        </ChipRow>
      )}
    </>
  )
}
