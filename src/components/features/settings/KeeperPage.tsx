import type { ReactElement } from 'react'
import { FormPage, TextEntry, useEditForm } from '@/components/forms'
import { AppText } from '@/components/ui'
import { colors } from '@/constants/theme'
import { settingsSchema, type Settings } from '@/domain/records/settings'
import { useSave } from '@/hooks/useSave'
import { useRevisedSettings, useSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'

const keeperSchema = settingsSchema.pick({ keeperName: true, keeperAddress: true })

export function KeeperPage(): ReactElement {
  const { t } = useTranslation()
  const { keeperName, keeperAddress } = useSettings()
  const revised = useRevisedSettings()
  const save = useSave()
  const { form, changesIn } = useEditForm(keeperSchema, {
    keeperName: keeperName ?? '',
    keeperAddress: keeperAddress ?? '',
  })

  async function submit(values: Partial<Settings>): Promise<void> {
    await save([revised(changesIn(values))])
    goBack('/settings')
  }

  return (
    <FormPage title={t('settings.keeper.title')} parent="/settings" form={form} onSubmit={submit}>
      <AppText color={colors.muted}>{t('settings.keeper.help')}</AppText>
      <TextEntry
        control={form.control}
        name="keeperName"
        label={t('settings.keeper.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextEntry
        control={form.control}
        name="keeperAddress"
        label={t('settings.keeper.address')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
    </FormPage>
  )
}
