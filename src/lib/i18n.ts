import './pluralRules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { english } from '@/locales/english'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it shows, and documents escape whole strings themselves.
  interpolation: { escapeValue: false },
})
