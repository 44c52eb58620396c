import type { ReactElement } from 'react'
import { FormPage, TextEntry, useEditForm } from '@/components/forms'
import { AppText } from '@/components/ui'
import { colors } from '@/constants/theme'
import { settingsSchema, type Settings } from '@/domain/records/settings'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useRevisedSettings, useSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { labelsWithoutCopies } from '@/services/writes/labelWrites'

const keeperSchema = settingsSchema.pick({ keeperName: true, keeperAddress: true })

export function KeeperPage(): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const settings = useSettings()
  const { keeperName, keeperAddress } = settings
  const revised = useRevisedSettings()
  const save = useSave()
  const { form, changesIn } = useEditForm(keeperSchema, {
    keeperName: keeperName ?? '',
    keeperAddress: keeperAddress ?? '',
  })

  async function submit(values: Partial<Settings>): Promise<void> {
    await save([...(await labelsWithoutCopies(logbook, settings)), revised(changesIn(values))])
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
