import type { TFunction } from 'i18next'
import { FLAGS, type Flag } from '@/domain/inspection/flags'
import type { Concern } from '@/domain/search/concerns'

const isFlag = (concern: Concern): concern is Flag => FLAGS.some(flag => flag === concern)

export function concernName(concern: Concern, t: TFunction): string {
  return isFlag(concern) ? t(`flag.${concern}`) : t(`warning.name.${concern}`)
}
