import { daysBetween } from '@/domain/time/days'
import type { Warning } from '@/domain/warnings/signs'
import type { Wording } from './reminderText'

export interface WarningText {
  kind: Warning['kind']
  /** "Weakening: 5 → 2". */
  short: string
  /** The figures, explained in a sentence. */
  reason: string
}

export function warningText(warning: Warning, today: string, { t, formats }: Wording): WarningText {
  const { kind } = warning
  const worded = (figures: string, reason: string): WarningText => ({
    kind,
    short: t('common.pair', { name: t(`warning.name.${kind}`), value: figures }),
    reason,
  })
  if (kind === 'noQueen') {
    const days = t('warning.days', { count: warning.days })
    return worded(days, t('warning.noQueen', { days, total: warning.inspections }))
  }
  if (kind === 'recountMites') {
    const days = t('warning.days', { count: daysBetween(warning.endedOn, today) })
    const value = formats.number(warning.per100)
    return worded(
      t('warning.treatedAgo', { days }),
      t('warning.recountMites', { value, day: formats.day(warning.endedOn) }),
    )
  }
  const [from, to] = [formats.number(warning.from), formats.number(warning.to)]
  return worded(
    `${from}\u00A0→\u00A0${to}${kind === 'mitesRising' ? '%' : ''}`,
    t(`warning.${kind}`, { from, to, day: formats.day(warning.since) }),
  )
}
