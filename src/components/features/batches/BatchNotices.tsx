import type { ReactElement } from 'react'
import { Banner } from '@/components/ui'
import type { BatchWarning, NumberedBatch } from '@/domain/harvests/batches'
import { withdrawalKey } from '@/domain/harvests/warnings'
import { useBatchContents } from '@/hooks/useBatches'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'

const HIVES_NAMED = 5

/** What a keeper must know before selling this batch. */
export function BatchNotices({
  batch: { record, issued },
}: {
  batch: NumberedBatch
}): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { hiveById } = useHiveIndex()
  const { contents } = useBatchContents(record)

  function wordsFor({ product, withdrawalEndsAt, harvests }: BatchWarning): string {
    const end = formats.day(withdrawalEndsAt)
    const names = harvests.map(
      ({ hiveId, hiveName }) => hiveById.get(hiveId)?.data.name ?? hiveName,
    )
    if (harvests.length === 1) {
      return t('batch.warning', { hive: names[0], day: formats.day(harvests[0].at), product, end })
    }
    const hives = names.slice(0, HIVES_NAMED).join(', ') + (names.length > HIVES_NAMED ? ', …' : '')
    return t('batch.warningMany', { total: harvests.length, hives, product, end })
  }

  return (
    <>
      {contents?.warnings.map(warning => (
        <Banner
          key={withdrawalKey(warning.product, warning.withdrawalEndsAt)}
          tone="bad"
          text={wordsFor(warning)}
        />
      ))}
      {issued?.formerNumber ? (
        <Banner
          tone="warning"
          text={t('batch.renumberedText', { former: issued.formerNumber, number: issued.number })}
        />
      ) : null}
    </>
  )
}
