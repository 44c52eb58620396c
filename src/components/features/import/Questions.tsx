import type { ReactElement } from 'react'
import { AppText, Choice, OutlinedInput } from '@/components/ui'
import { unitSymbol } from '@/domain/display/units'
import type { Column } from '@/domain/import/columns'
import type { Doubts, Replies } from '@/domain/import/doubts'
import { APIARY_NAME_LIMIT } from '@/domain/import/visits'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'

interface QuestionsProps {
  doubts: Doubts
  replies: Replies
  onReply: (reply: Replies) => void
  onColumn: (column: Column) => void
}

const YEARS_OFFERED = 30

/** What the file leaves open, and nothing else. */
export function Questions({ doubts, replies, onReply, onColumn }: QuestionsProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { apiaries, apiaryById } = useHiveIndex()
  const thisYear = Number(useToday().slice(0, 4))
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => thisYear - back)
  const { apiary } = replies
  const dayText = (day: string | null): string =>
    day
      ? new Date(day).toLocaleDateString(formats.locale, {
          day: 'numeric',
          month: 'long',
          year: doubts.yearless ? undefined : 'numeric',
          timeZone: 'UTC',
        })
      : t('import.cause.badDate', { text: doubts.example })
  return (
    <>
      {doubts.orders.length > 1 && (
        <Choice
          label={t('import.order', { date: doubts.example })}
          options={doubts.orders.map(({ order, day }) => ({ value: order, label: dayText(day) }))}
          value={replies.order}
          onChange={order => onReply({ order })}
        />
      )}
      {doubts.yearless && (
        <Choice
          label={t('import.year', { date: doubts.yearless })}
          options={years.map(value => ({ value, label: String(value) }))}
          value={replies.year}
          onChange={year => onReply({ year })}
        />
      )}
      {doubts.weights.map(column => (
        <Choice
          key={column.index}
          label={t('import.unit', { header: column.header })}
          options={(['metric', 'imperial', 'other'] as const).map(value => ({
            value,
            label: value === 'other' ? t('import.keep') : unitSymbol('weight', value),
          }))}
          value={column.units}
          onChange={units =>
            onColumn(units === 'other' ? { ...column, field: units } : { ...column, units })
          }
        />
      ))}
      {doubts.apiary && apiaries.length > 0 && (
        <Choice
          label={t('reports.column.apiary')}
          options={[
            ...apiaries.map(({ id, data }) => ({ value: id, label: data.name })),
            { value: '', label: t('import.newApiary') },
          ]}
          value={apiary && (apiary.id ?? '')}
          onChange={id => onReply({ apiary: { id, name: apiaryById.get(id)?.data.name ?? '' } })}
        />
      )}
      {doubts.apiary && apiary && !apiary.id && (
        <OutlinedInput
          label={t('apiary.name')}
          value={apiary.name}
          maxLength={APIARY_NAME_LIMIT}
          onChangeText={name => onReply({ apiary: { name } })}
        />
      )}
      {doubts.hive && (
        <>
          <OutlinedInput
            label={t('hive.name')}
            value={replies.hive ?? ''}
            onChangeText={hive => onReply({ hive })}
          />
          <AppText variant="caption">{t('import.oneHive')}</AppText>
        </>
      )}
    </>
  )
}
