import { memo, useState, type ReactElement } from 'react'
import { AppText, LinkRow, Pill, Row } from '@/components/ui'
import { isAmong } from '@/domain/import/fields'
import { meaningReader } from '@/domain/import/findings'
import { codesOf } from '@/domain/import/meanings'
import { useTranslation } from '@/hooks/useTranslation'
import { ColumnChoices, type ColumnProps } from './ColumnChoices'
import { fieldText, meaningText } from './columnText'

const VALUES_SHOWN = 5

/** What a column is read as, with its commonest values. A tap opens the ways to change that. */
export const ColumnCard = memo(function ColumnCard(props: ColumnProps): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { header, field, values } = props.column
  const meaningOf = codesOf(field) && meaningReader(props.column, props.own)
  const commonest = values.slice(0, VALUES_SHOWN)
  const examples = meaningOf
    ? commonest.map(value => `${value} → ${meaningText(t, field, meaningOf(value))}`)
    : [commonest.join(' · ')]
  return (
    <>
      <LinkRow title={header} onPress={() => setOpen(!open)}>
        <Row>
          <Pill
            label={fieldText(t, field)}
            tone={isAmong(['other', 'ignored'], field) ? 'neutral' : 'info'}
          />
        </Row>
        {examples.map(example => (
          <AppText key={example} variant="caption" numberOfLines={2}>
            {example}
          </AppText>
        ))}
      </LinkRow>
      {open && <ColumnChoices {...props} />}
    </>
  )
})
