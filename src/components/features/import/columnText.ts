import type { TFunction } from 'i18next'
import { isAmong, RATING_FIELDS, type Field } from '@/domain/import/fields'
import { KEEP, type Meaning } from '@/domain/import/meanings'
import { FEEDS } from '@/domain/records/work'

export function fieldText(t: TFunction, field: Field): string {
  if (field === 'other') return t('import.keep')
  if (field === 'ignored') return t('import.leaveOut')
  if (field === 'work') return t('work.what')
  // Without the report's unit or scale, which need not be the file's.
  return t(`reports.column.${field}`).replace(/\s\(.*\)$/, '')
}

function codeText(t: TFunction, field: Field, code: string): string {
  if (code === KEEP) return t('import.keep')
  if (isAmong(RATING_FIELDS, field)) {
    const end = code === '1' ? 'low' : code === '5' && 'high'
    return end ? `${code} ${t(`rating.${field}.${end}`)}` : code
  }
  const work = FEEDS.some(feed => feed === code) ? 'work.feed' : 'work.kind'
  const named = field === 'queen' ? 'queenStatus' : field === 'work' ? work : 'diseaseSign'
  return t([`${named}.${code}`, `common.${code}`] as 'common.yes'[])
}

export function meaningText(t: TFunction, field: Field, meaning: Meaning): string {
  return meaning.map(code => codeText(t, field, code)).join(', ') || t('import.leaveOut')
}
