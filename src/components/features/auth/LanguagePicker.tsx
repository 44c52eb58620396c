import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Choice } from '@/components/ui'
import { speak } from '@/lib/i18n'
import { LANGUAGES, pickLanguage } from '@/locales/languages'
import { keepSignInLanguage } from '@/services/storage/signInLanguage'

function pick(locale: string): void {
  void keepSignInLanguage(locale)
  void speak(locale)
}

/** A new account and the demo go on in the language chosen here. */
export function LanguagePicker(): ReactElement {
  const { t, i18n } = useTranslation()
  return (
    <Choice<string>
      chip={{ icon: 'web' }}
      label={t('preferences.language')}
      options={Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }))}
      value={pickLanguage([i18n.language])}
      onChange={pick}
    />
  )
}
