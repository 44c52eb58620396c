import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Button, Card } from '@/components/ui'
import { hivesRestoredWith, type YardRecord } from '@/domain/hives/deletedYards'
import { useFormats } from '@/hooks/useFormats'
import { useYards } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { editedRecord } from '@/services/writes/recordWrites'
import { notifyFailure } from '@/stores/noticeStore'

export function DeletedYardCard({ record }: { record: YardRecord }): ReactElement {
  const { t } = useTranslation()
  const { moment } = useFormats()
  const yards = useYards()
  const save = useSave()
  const { mayAddApiary, mayAddHives } = usePlanGate()
  const { name } = record.data
  const place =
    record.type === 'hive'
      ? yards.apiaryById.get(record.data.apiaryId)?.data.name
      : t('sync.kind.apiary')

  async function restore(): Promise<void> {
    const hives = hivesRestoredWith(yards, record)
    if (record.type === 'apiary' && !mayAddApiary()) return
    if (hives > 0 && !mayAddHives(hives)) return
    await save([editedRecord<YardRecord['type']>(record, {})], t('sync.restored', { name }))
  }

  return (
    <Card title={name}>
      <AppText variant="caption">
        {[place, t('sync.deletedOn', { moment: moment(record.updatedAt) })].join(' · ')}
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
