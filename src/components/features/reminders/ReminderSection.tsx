import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button, SectionTitle } from '@/components/ui'
import { rowKey, toRows, type Reminder } from '@/domain/reminders/reminders'
import { useTranslation } from '@/hooks/useTranslation'
import { ReminderRow } from './ReminderRow'

const MOST_ROWS = 3

interface ReminderSectionProps {
  title: string
  reminders: readonly Reminder[]
  /** Leaves out every other apiary's. */
  apiaryId?: string
}

/** The first few rows, however many hives there are, and the way to the rest. */
export function ReminderSection({
  title,
  reminders,
  apiaryId,
}: ReminderSectionProps): ReactElement | null {
  const { t } = useTranslation()
  const rows = toRows(reminders.filter(({ apiary }) => !apiaryId || apiary.id === apiaryId))
  if (rows.length === 0) return null
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {rows.slice(0, MOST_ROWS).map(row => (
        <ReminderRow key={rowKey(row[0])} row={row} />
      ))}
      {rows.length > MOST_ROWS && (
        <Button
          look="link"
          label={t('reminders.more', { total: rows.length - MOST_ROWS })}
          onPress={() => router.push('/reminders')}
        />
      )}
    </>
  )
}
