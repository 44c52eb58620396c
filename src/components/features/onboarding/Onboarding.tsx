import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScroll, useSchemaForm } from '@/components/forms'
import { AppText, Banner, Button, Page } from '@/components/ui'
import { colors } from '@/constants/theme'
import { apiaryFormSchema, typedApiary } from '@/domain/apiaries/apiaryForm'
import type { AnyRecord } from '@/domain/records/record'
import { useAttempt } from '@/hooks/useAttempt'
import { useSession } from '@/hooks/useSession'
import { useRevisedSettings, useSettings } from '@/hooks/useSettings'
import { newApiary } from '@/services/writes/hiveWrites'
import { ApiaryFields } from '../apiaries/ApiaryFields'
import { PreferenceFields } from './PreferenceFields'

/** Both steps are saved together at the end, and that is what ends onboarding. */
export function Onboarding(): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const revisedSettings = useRevisedSettings()
  const [settings, setSettings] = useState(useSettings())
  const [step, setStep] = useState<'preferences' | 'apiary'>('preferences')
  const form = useSchemaForm(apiaryFormSchema([]), typedApiary())
  const { attempt, busy, failure } = useAttempt()

  const finish = (...records: AnyRecord[]): Promise<number> =>
    logbook.save([revisedSettings(settings), ...records])

  const footer =
    step === 'preferences' ? (
      <Button label={t('common.continue')} onPress={() => setStep('apiary')} />
    ) : (
      <>
        {failure && <Banner tone="bad" text={failure} />}
        <Button
          label={t('common.save')}
          busy={busy}
          onPress={() => attempt(form.handleSubmit(values => finish(newApiary(values))))}
        />
        <Button look="secondary" label={t('common.skip')} onPress={() => attempt(() => finish())} />
      </>
    )

  return (
    <Page kind="root" white title={t(`onboarding.${step}Title`)}>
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
