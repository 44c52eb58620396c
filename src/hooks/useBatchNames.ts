import { headingOf, type NumberedBatch } from '@/domain/harvests/batches'
import { useFormats } from './useFormats'
import { useOverview } from './useSummaries'
import { useTranslation } from './useTranslation'

export function useBatchTitle(): (number: string | undefined) => string {
  const { t } = useTranslation()
  return number => (number ? t('batch.numbered', { number }) : t('batch.pending'))
}

/** "Lime · Orchard · 10 Jun 2025", from all of a batch's harvests. */
export function useBatchHeading(): (batch: NumberedBatch) => string {
  const formats = useFormats()
  const places = useOverview()
  return ({ record }) => {
    const { honeyTypes, apiaries, days } = headingOf(places, record.id)
    const parts = [
      honeyTypes.join(', '),
      apiaries.join(', '),
      days.map(day => formats.day(day)).join(' – '),
    ]
    return parts.filter(Boolean).join(' · ')
  }
}
