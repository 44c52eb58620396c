import type { ReactElement } from 'react'
import { Choice } from '@/components/ui'
import { settingsSchema, type Settings } from '@/domain/records/settings'
import { useTranslation } from '@/hooks/useTranslation'
import { chooseLanguage } from '@/lib/chooseLanguage'
import { LANGUAGES } from '@/locales/languages'

interface PreferenceFieldsProps {
  settings: Settings
  onChange: (changes: Partial<Settings>) => void
}

export function PreferenceFields({ settings, onChange }: PreferenceFieldsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Choice
        label={t('preferences.language')}
        options={Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }))}
        value={settings.locale}
        onChange={locale => {
          chooseLanguage(locale)
          onChange({ locale })
        }}
      />
      <Choice
        label={t('preferences.units')}
        options={settingsSchema.shape.units.options.map(value => ({
          value,
          label: t(`preferences.${value}`),
        }))}
        value={settings.units}
        onChange={units => onChange({ units })}
      />
    </>
  )
}
