import type { ReactElement } from 'react'
import { LinkRow, Pill, Row } from '@/components/ui'
import type { Group } from '@/domain/lists/grouping'
import { destinationOf, hivesOf, type Reminder } from '@/domain/reminders/reminders'
import { useFormats } from '@/hooks/useFormats'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { placeText, reminderTitle } from '@/lib/reminderText'
import { openDestination } from './openDestination'

export function ReminderRow({ row }: { row: Group<Reminder> }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const today = useToday()
  const [{ day, apiary }] = row
  return (
    <LinkRow
      title={reminderTitle(row[0], { t, formats })}
      detail={placeText(apiary, hivesOf(row), { t, formats })}
      onPress={() => openDestination(destinationOf(row))}
    >
      <Row>
        <Pill
          tone={day <= today ? 'warning' : 'neutral'}
          label={day === today ? t('age.today') : formats.day(day)}
        />
      </Row>
    </LinkRow>
  )
}
