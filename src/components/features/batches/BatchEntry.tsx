import { useState, type ReactElement } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'
import { ChoiceEntry, type EntryProps } from '@/components/forms'
import { Button } from '@/components/ui'
import { isListed, type NumberedBatch } from '@/domain/harvests/batches'
import { useBatchHeading } from '@/hooks/useBatchNames'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'

const SHOWN_AT_FIRST = 30

interface BatchChoices {
  batches: readonly NumberedBatch[]
  /** The name of the choice that is no batch. */
  blankLabel: string
}

/** Offers the newest batches and the chosen one, and older ones when asked. */
export function BatchEntry<Typed extends FieldValues, Values>({
  control,
  name,
  batches,
  blankLabel,
}: Omit<EntryProps<Typed, Values>, 'label'> & BatchChoices): ReactElement {
  const { t } = useTranslation()
  const headingOf = useBatchHeading()
  const summaries = useSummaries()
  const [shown, setShown] = useState(SHOWN_AT_FIRST)
  const chosen: string = useWatch({ control, name })
  const offered = batches.filter(batch => isListed(batch, summaries) || batch.record.id === chosen)
  const options = offered
    .filter(({ record }, index) => index < shown || record.id === chosen)
    .map(batch => ({
      value: batch.record.id,
      label: [batch.issued?.number ?? t('batch.pending'), headingOf(batch)]
        .filter(Boolean)
        .join(' · '),
    }))
  return (
    <ChoiceEntry
      control={control}
      name={name}
      label={t('batch.name')}
      options={[{ value: '', label: blankLabel }, ...options]}
      afterOptions={
        options.length < offered.length && (
          <Button look="secondary" label={t('batch.older')} onPress={() => setShown(shown * 3)} />
        )
      }
    />
  )
}
