import type { ReactElement } from 'react'
import { Card, Choice, OptionRow } from '@/components/ui'
import type { Column, Scale } from '@/domain/import/columns'
import { FIELDS, isAmong, RATING_FIELDS } from '@/domain/import/fields'
import { meaningReader } from '@/domain/import/findings'
import { codesOf, KEEP, valueKey } from '@/domain/import/meanings'
import type { OwnWords } from '@/domain/import/words/ownWords'
import { compareNames } from '@/domain/lists/naturalOrder'
import { useTranslation } from '@/hooks/useTranslation'
import { fieldText, meaningText } from './columnText'
import { Lines } from './Lines'

export interface ColumnProps {
  column: Column
  own: OwnWords
  onChange: (column: Column) => void
}

const RANGES = ['1–3', '1–4', '0–5', '1–5', '1–6', '0–10', '1–10']

function ScaleChoices({
  scale,
  onChange,
}: {
  scale: Scale
  onChange: (scale: Scale) => void
}): ReactElement {
  const { t } = useTranslation()
  const current = `${scale.low}–${scale.high}`
  return (
    <>
      <Choice
        label={t('import.scale')}
        options={[...new Set([...RANGES, current])].map(value => ({ value, label: value }))}
        value={current}
        onChange={range => {
          const [low = 1, high = 5] = range.split('–').map(Number)
          onChange({ ...scale, low, high })
        }}
      />
      <OptionRow
        role="checkbox"
        label={t('import.backward')}
        checked={scale.backward}
        onPress={() => onChange({ ...scale, backward: !scale.backward })}
      />
    </>
  )
}

function ValueChoices({ column, own, onChange }: ColumnProps): ReactElement | null {
  const { t } = useTranslation()
  const { field, values, meanings } = column
  const codes = codesOf(field)
  if (!codes) return null
  const meaningOf = meaningReader(column, own)
  const parsed = (choice: string): string[] => choice.split(' ').filter(Boolean)
  return (
    <Lines
      items={isAmong(RATING_FIELDS, field) ? [...values].sort(compareNames) : values}
      render={value => {
        const current = meaningOf(value).join(' ')
        return (
          <Choice
            key={value}
            label={value}
            options={[...new Set([...codes, KEEP, '', current])].map(choice => ({
              value: choice,
              label: meaningText(t, field, parsed(choice)),
            }))}
            value={current}
            onChange={choice =>
              onChange({
                ...column,
                meanings: new Map(meanings).set(valueKey(value), parsed(choice)),
              })
            }
          />
        )
      }}
    />
  )
}

export function ColumnChoices(props: ColumnProps): ReactElement {
  const { t } = useTranslation()
  const { column, onChange } = props
  return (
    <Card>
      <Choice
        label={t('import.readAs')}
        options={[...new Set([...FIELDS, column.field])].map(value => ({
          value,
          label: fieldText(t, value),
        }))}
        value={column.field}
        onChange={field => onChange({ ...column, field, meanings: new Map() })}
      />
      {isAmong(['date', 'apiary', 'hive'], column.field) && (
        <OptionRow
          role="checkbox"
          label={t('import.repeats')}
          checked={column.repeats}
          onPress={() => onChange({ ...column, repeats: !column.repeats })}
        />
      )}
      {isAmong(RATING_FIELDS, column.field) && (
        <ScaleChoices scale={column.scale} onChange={scale => onChange({ ...column, scale })} />
      )}
      <ValueChoices {...props} />
    </Card>
  )
}
