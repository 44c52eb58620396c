import type { ReactElement } from 'react'
import { DayEntry, FormPage, useEditForm } from '@/components/forms'
import { Button } from '@/components/ui'
import { winterCountdown } from '@/domain/winter/countdown'
import { winterDateFormSchema } from '@/domain/winter/forms'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useSave } from '@/hooks/useSave'
import { useSettings } from '@/hooks/useSettings'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { editedRecord } from '@/services/writes/recordWrites'
import { notifyFailure } from '@/stores/noticeStore'

export function WinterDatePage({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { date } = winterCountdown(apiary, useSettings(), useToday())
  const { form } = useEditForm(winterDateFormSchema, { winterDate: date })
  const parent = `/winter/${apiary.id}` as const

  async function keep(winterDate: string | null): Promise<void> {
    await save([editedRecord(apiary, { winterDate })])
    goBack(parent)
  }

  function dropOwnDate(): void {
    form.reset()
    keep(null).catch(notifyFailure)
  }

  return (
    <FormPage
      title={t('winter.changeDate')}
      parent={parent}
      form={form}
      onSubmit={({ winterDate }) => keep(winterDate)}
    >
      <DayEntry
        control={form.control}
        name="winterDate"
        label={t('winter.date')}
        help={t('winter.dateHelp')}
      />
      {apiary.data.winterDate ? (
        <Button look="secondary" label={t('winter.usualDate')} onPress={dropOwnDate} />
      ) : null}
    </FormPage>
  )
}
