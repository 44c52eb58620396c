import { useTranslation } from 'react-i18next'
import { checklistOf, checklistsByApiary, type Checklist } from '@/domain/winter/checklist'
import { winterCountdown, type WinterCountdown } from '@/domain/winter/countdown'
import type { ApiaryRecord } from '@/domain/hives/yards'
import { useSettings } from './useSettings'
import { useTypeShelf, type ShelfView } from './useShelf'
import { useToday } from './useToday'

export interface ApiaryWinter extends WinterCountdown, Checklist {
  apiaryId: string
}

interface WinterView {
  shelf: ShelfView
  /** Its checklist is right once the shelf is ready. */
  winterOf: (apiary: ApiaryRecord) => ApiaryWinter
}

export function useWinter(): WinterView {
  const { t } = useTranslation()
  const settings = useSettings()
  const today = useToday()
  const shelf = useTypeShelf('checklistItem')
  const byApiary = checklistsByApiary(shelf.records)
  function winterOf(apiary: ApiaryRecord): ApiaryWinter {
    const winter = { apiaryId: apiary.id, ...winterCountdown(apiary, settings, today) }
    const records = byApiary.get(apiary.id) ?? []
    return { ...winter, ...checklistOf(winter, records, task => t(`winter.task.${task}`)) }
  }
  return { shelf, winterOf }
}
