import { useTranslation } from 'react-i18next'
import { lastVisitTo } from '@/domain/apiaries/dayPlan'
import { activeHives } from '@/domain/hives/hiveIndex'
import { useBringText } from '@/hooks/useBringText'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { useSummaries } from '@/hooks/useSummaries'
import { useAge } from '@/hooks/useToday'

/** "Bring: 3 supers, feed for 5" and "Last visit: 9 days ago". Each is empty if there is nothing to say. */
export function useVisitTexts(apiaryId: string): { bring: string; lastVisit: string } {
  const { t } = useTranslation()
  const age = useAge()
  const hiveIndex = useHiveIndex()
  const isComplete = useLogbook(state => state.isComplete)
  const things = useBringText(activeHives(hiveIndex, apiaryId).map(({ id }) => id))
  const at = lastVisitTo(hiveIndex.hivesByApiary.get(apiaryId), useSummaries())
  const lastVisit = at ? t('today.lastVisit', { when: age(at) }) : t('today.noVisit')
  return { bring: things && t('today.bring', { things }), lastVisit: isComplete ? lastVisit : '' }
}
