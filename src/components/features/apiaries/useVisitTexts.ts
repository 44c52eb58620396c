import { lastVisitTo } from '@/domain/apiaries/dayPlan'
import { activeHives } from '@/domain/hives/hiveIndex'
import { useBringText } from '@/hooks/useBringText'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { useSummaries } from '@/hooks/useSummaries'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { knowsEveryHive } from '@/services/logbook/logbookState'

/** Each is empty if there is nothing to say. */
interface VisitTexts {
  /** "Bring: 3 supers, feed for 5". */
  bring: string
  /** "Last visit: 9 days ago". */
  lastVisit: string
  /** "9 days ago". */
  when: string
}

export function useVisitTexts(apiaryId: string): VisitTexts {
  const { t } = useTranslation()
  const age = useAge()
  const hiveIndex = useHiveIndex()
  const isComplete = useLogbook(knowsEveryHive)
  const things = useBringText(activeHives(hiveIndex, apiaryId).map(({ id }) => id))
  const at = lastVisitTo(hiveIndex.hivesByApiary.get(apiaryId), useSummaries())
  const when = at && isComplete ? age(at) : ''
  const lastVisit = at ? t('today.lastVisit', { when }) : t('today.noVisit')
  return {
    bring: things && t('today.bring', { things }),
    lastVisit: isComplete ? lastVisit : '',
    when,
  }
}
