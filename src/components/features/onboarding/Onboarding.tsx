import { useState, type ReactElement } from 'react'
import { FormScroll, useSchemaForm } from '@/components/forms'
import { AppText, Banner, Button, Page } from '@/components/ui'
import { colors } from '@/constants/theme'
import { apiaryFormSchema, typedApiary, typedPosition } from '@/domain/apiaries/apiaryForm'
import type { AnyRecord } from '@/domain/records/record'
import { useAttempt } from '@/hooks/useAttempt'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useSession } from '@/hooks/useSession'
import { useRevisedSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { startingSettings } from '@/lib/startingSettings'
import { newApiary } from '@/services/writes/hiveWrites'
import { ApiaryFields } from '../apiaries/ApiaryFields'
import { PreferenceFields } from './PreferenceFields'

/** Both steps are saved together at the end, and that is what ends onboarding. */
export function Onboarding(): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const revisedSettings = useRevisedSettings()
  const [settings, setSettings] = useState(startingSettings)
  const [step, setStep] = useState<'preferences' | 'apiary'>('preferences')
  const form = useSchemaForm(apiaryFormSchema([]), typedApiary())
  const { attempt, busy, failure } = useAttempt()

  const finish = (...records: AnyRecord[]): Promise<number> =>
    logbook.save([revisedSettings(settings), ...records])

  const saveApiary = form.handleSubmit(values => finish(newApiary(values)))
  const hasPosition = (): boolean => typedPosition(...form.getValues(['lat', 'lon'])) !== null

  /** A location sets the hemisphere, so it is kept even if the keeper gives the apiary no name. */
  function save(): Promise<void> {
    if (hasPosition() && !form.getValues('name').trim()) {
      form.setValue('name', t('onboarding.apiaryName'))
    }
    return attempt(saveApiary)
  }

  const skip = (): Promise<void> => (hasPosition() ? save() : attempt(() => finish()))
  const back = step === 'apiary' ? (): void => setStep('preferences') : undefined
  useHardwareBack(back)

  const footer =
    step === 'preferences' ? (
      <Button label={t('common.continue')} onPress={() => setStep('apiary')} />
    ) : (
      <>
        {failure && <Banner tone="bad" text={failure} />}
        <Button label={t('common.save')} busy={busy} onPress={save} />
        <Button look="secondary" label={t('common.skip')} onPress={skip} />
      </>
    )

  return (
    <Page kind={back ? 'stack' : 'root'} onBack={back} white title={t(`onboarding.${step}Title`)}>
      <FormScroll footer={footer}>
        <AppText color={colors.muted}>{t(`onboarding.${step}Intro`)}</AppText>
        {step === 'preferences' ? (
          <PreferenceFields
            settings={settings}
            onChange={changes => setSettings({ ...settings, ...changes })}
          />
        ) : (
          <ApiaryFields form={form} />
        )}
      </FormScroll>
    </Page>
  )
}
