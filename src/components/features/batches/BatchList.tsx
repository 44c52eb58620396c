import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow, PageList, Pill, Row } from '@/components/ui'
import { warnedBatchIds, type NumberedBatch } from '@/domain/harvests/batches'
import { useBatchNames } from '@/hooks/useBatchNames'
import { useSummaries } from '@/hooks/useSummaries'

interface BatchListProps {
  batches: readonly NumberedBatch[]
  header: ReactNode
}

export function BatchList({ batches, header }: BatchListProps): ReactElement {
  const { t } = useTranslation()
  const names = useBatchNames()
  const warned = warnedBatchIds(useSummaries())
  return (
    <PageList
      items={batches}
      keyOf={({ record }) => record.id}
      header={header}
      renderItem={batch => (
        <LinkRow
          title={names.title(batch.issued?.number)}
          detail={names.detail(batch)}
          onPress={() => router.push(`/batch/${batch.record.id}`)}
        >
          {(warned.has(batch.record.id) || !!batch.record.data.warnings?.length) && (
            <Row>
              <Pill tone="warning" icon="alert-outline" label={t('batch.warned')} />
            </Row>
          )}
        </LinkRow>
      )}
    />
  )
}
