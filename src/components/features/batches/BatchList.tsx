import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { LinkRow, PageList, Pill, Row } from '@/components/ui'
import { warnedBatchIds, type NumberedBatch } from '@/domain/harvests/batches'
import { useBatchContents } from '@/hooks/useBatches'
import { useBatchHeading, useBatchTitle } from '@/hooks/useBatchNames'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'

interface BatchListProps {
  batches: readonly NumberedBatch[]
  header: ReactNode
}

function Caution({ about }: { about: 'warned' | 'renumbered' }): ReactElement {
  const { t } = useTranslation()
  return (
    <Row>
      <Pill tone="warning" icon="alert-outline" label={t(`batch.${about}`)} />
    </Row>
  )
}

/** Only its harvests can tell whether the warnings stored on a batch still apply. */
function StoredWarning({ batch }: { batch: NumberedBatch }): ReactElement | null {
  const { contents } = useBatchContents(batch.record)
  return contents?.warnings.length ? <Caution about="warned" /> : null
}

export function BatchList({ batches, header }: BatchListProps): ReactElement {
  const titleOf = useBatchTitle()
  const headingOf = useBatchHeading()
  const warned = warnedBatchIds(useSummaries())
  return (
    <PageList
      items={batches}
      keyOf={({ record }) => record.id}
      header={header}
      renderItem={batch => (
        <LinkRow
          title={titleOf(batch.issued?.number)}
          detail={headingOf(batch)}
          onPress={() => router.push(`/batch/${batch.record.id}`)}
        >
          {warned.has(batch.record.id) ? (
            <Caution about="warned" />
          ) : (
            !!batch.record.data.warnings?.length && <StoredWarning batch={batch} />
          )}
          {!!batch.issued?.formerNumber && <Caution about="renumbered" />}
        </LinkRow>
      )}
    />
  )
}
