import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceEntry, FormPage, useSchemaForm } from '@/components/forms'
import { moveFormSchema } from '@/domain/hives/hiveForm'
import { hivesForListing, isActive } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { goBack } from '@/lib/navigation'
import { movedHives } from '@/services/writes/hiveWrites'
import { HivesEntry } from './HivesEntry'

export function MoveHivesPage({ apiaryId: fromId }: { apiaryId: string }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const hiveIndex = useHiveIndex()
  const hives = hivesForListing(hiveIndex, fromId).filter(isActive)
  const form = useSchemaForm(moveFormSchema, { hiveIds: hives.map(({ id }) => id), apiaryId: '' })
  const parent = `/apiary/${fromId}` as const

  async function submit(move: { hiveIds: string[]; apiaryId: string }): Promise<void> {
    const chosen = hives.filter(({ id }) => move.hiveIds.includes(id))
    await save(movedHives(hiveIndex, chosen, move.apiaryId))
    goBack(parent)
  }

  return (
    <FormPage title={t('apiaryDetail.move')} parent={parent} form={form} onSubmit={submit}>
      <HivesEntry control={form.control} name="hiveIds" hives={hives} />
      <ChoiceEntry
        control={form.control}
        name="apiaryId"
        label={t('apiaryDetail.moveTarget')}
        help={t('apiaryDetail.moveNote')}
        options={hiveIndex.apiaries
          .filter(({ id }) => id !== fromId)
          .map(({ id, data }) => ({ value: id, label: data.name }))}
      />
    </FormPage>
  )
}
