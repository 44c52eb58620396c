import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { packsById } from '@/domain/treatments/packs'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveHistory, useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { EditTreatmentForm } from './EditTreatmentForm'

interface EditTreatmentPageProps {
  hive: HiveRecord
  treatmentId: string
}

export function EditTreatmentPage({ hive, treatmentId }: EditTreatmentPageProps): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  const purchases = useTypePartition('medicinePurchase')
  const record = liveOfType(history.records, 'treatment').find(({ id }) => id === treatmentId)
  if (!record || purchases.status !== 'ready') {
    return <MissingPage title={t('treatment.edit')} partition={record ? purchases : history} />
  }
  return <EditTreatmentForm hive={hive} record={record} packs={packsById(purchases.records)} />
}
