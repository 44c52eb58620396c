import type { ReactElement } from 'react'
import { Choice } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { chooseLanguage } from '@/lib/chooseLanguage'
import { LANGUAGES, pickLanguage } from '@/locales/languages'

/** A new account and the demo go on in the language chosen here. */
export function LanguagePicker(): ReactElement {
  const { t, language } = useTranslation()
  return (
    <Choice<string>
      chip={{ icon: 'web' }}
      label={t('preferences.language')}
      options={Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }))}
      value={pickLanguage([language])}
      onChange={chooseLanguage}
    />
  )
}
