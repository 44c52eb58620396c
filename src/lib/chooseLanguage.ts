import { keepSignInLanguage } from '@/services/storage/signInLanguage'
import { speak } from './i18n'

/** Kept on the device too, since a restart may come before there is an account to hold it. */
export function chooseLanguage(locale: string): void {
  void keepSignInLanguage(locale)
  void speak(locale)
}
