import { formatsFor } from '@/domain/display/formats'
import type { Overview } from '@/domain/reminders/reminders'
import { i18n } from '@/lib/i18n'
import type { Wording } from '@/lib/reminderText'
import { regionalLocale } from '@/services/device/locale'

export function wordingFor({ settings }: Overview): Wording {
  return { t: i18n.t, formats: formatsFor(regionalLocale(i18n.language), settings.units) }
}
