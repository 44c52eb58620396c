import type { ReactElement } from 'react'
import { AppText, Button, Card } from '@/components/ui'
import { hivesRestoredWith, type Restorable } from '@/domain/hives/restorable'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { restoredRecord } from '@/services/writes/recordWrites'
import { notifyFailure } from '@/stores/noticeStore'

export function RestorableCard({ record }: { record: Restorable }): ReactElement {
  const { t } = useTranslation()
  const { moment } = useFormats()
  const hiveIndex = useHiveIndex()
  const save = useSave()
  const { mayAddApiary, mayAddHives } = usePlanGate()
  const { name } = record.data
  const place =
    record.type === 'hive'
      ? hiveIndex.apiaryById.get(record.data.apiaryId)?.data.name
      : t('sync.kind.apiary')

  async function restore(): Promise<void> {
    const hives = hivesRestoredWith(hiveIndex, record)
    if (record.type === 'apiary' && !mayAddApiary()) return
    if (hives > 0 && !mayAddHives(hives)) return
    await save([restoredRecord<Restorable['type']>(record)], t('sync.restored', { name }))
  }

  return (
    <Card title={name}>
      <AppText variant="caption">
        {[
          place,
          t('sync.deletedOn', { moment: moment(record.deletedAt ?? record.updatedAt) }),
        ].join(' · ')}
      </AppText>
      <Button
        look="secondary"
        icon="restore"
        label={t('sync.restore', { name })}
        onPress={() => void restore().catch(notifyFailure)}
      />
    </Card>
  )
}
