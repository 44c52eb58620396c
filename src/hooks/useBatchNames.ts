import { useTranslation } from 'react-i18next'
import type { NumberedBatch } from '@/domain/harvests/batches'
import { useFormats } from './useFormats'

const RECENT_BATCHES = 30

interface BatchNames {
  title: (number: string | undefined) => string
  detail: (batch: NumberedBatch) => string
  /** The newest batches, and the chosen one however old it is. */
  options: (
    batches: readonly NumberedBatch[],
    chosen?: string | null,
  ) => { value: string; label: string }[]
}

export function useBatchNames(): BatchNames {
  const { t } = useTranslation()
  const formats = useFormats()
  const detail: BatchNames['detail'] = ({ record: { data } }) =>
    [data.honeyType, data.apiaryName, data.at && formats.day(data.at)].filter(Boolean).join(' · ')
  return {
    title: number => (number ? t('batch.numbered', { number }) : t('batch.pending')),
    detail,
    options: (batches, chosen) =>
      batches
        .filter(({ record }) => !record.deletedAt || record.id === chosen)
        .filter(({ record }, index) => index < RECENT_BATCHES || record.id === chosen)
        .map(batch => ({
          value: batch.record.id,
          label: [batch.issued?.number ?? t('batch.pending'), detail(batch)]
            .filter(Boolean)
            .join(' · '),
        })),
  }
}
