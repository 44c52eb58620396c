import type { ReactElement } from 'react'
import { AppText, Pill, Row } from '@/components/ui'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import type { ApiaryWinter } from '@/hooks/useWinter'

export function WinterStanding({ winter }: { winter: ApiaryWinter }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { date, daysLeft, tasks } = winter
  const done = tasks.filter(task => task.done).length
  const countdown = t(daysLeft > 0 ? 'winter.daysLeft' : 'winter.began', {
    count: Math.abs(daysLeft),
  })
  return (
    <>
      <AppText>{daysLeft === 0 ? t('winter.today') : countdown}</AppText>
      <Row>
        <Pill tone="info" icon="snowflake" label={formats.day(date)} />
        {tasks.length > 0 && (
          <Pill
            tone={done === tasks.length ? 'good' : 'neutral'}
            label={t('winter.progress', { done, total: tasks.length })}
          />
        )}
      </Row>
    </>
  )
}
