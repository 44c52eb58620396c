import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, Button, Card, Row } from '@/components/ui'
import { hiveIdOf } from '@/domain/records/record'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import type { Rejection } from '@/services/logbook/logbookState'
import { notifyFailure } from '@/stores/noticeStore'
import { syncNow } from '@/stores/syncStore'
import { describeReason, editorOf, kindOf } from './rejections'

export function RejectedRecordCard({ record, reason }: Rejection): ReactElement {
  const { t } = useTranslation()
  const { moment } = useFormats()
  const save = useSave()
  const hive = useHiveIndex().hiveById.get(hiveIdOf(record) ?? '')
  const editor = editorOf(record)
  const details = [hive?.data.name, record.data.name, record.data.product, moment(record.updatedAt)]
  // The same version is queued again, so a retry never outranks an edit made elsewhere.
  const retry = (): void => void save([record]).then(syncNow, notifyFailure)
  return (
    <Card title={t(kindOf(record))}>
      <AppText variant="caption">
        {details.filter(detail => detail && typeof detail === 'string').join(' · ')}
      </AppText>
      <AppText>{describeReason(t, reason)}</AppText>
      <Row>
        {editor && <Button label={t('common.edit')} onPress={() => router.push(editor)} />}
        <Button look="secondary" label={t('common.retry')} onPress={retry} />
      </Row>
    </Card>
  )
}
