import { useQuickLog } from '@/hooks/useQuickLog'
import { useTranslation } from '@/hooks/useTranslation'
import { wasRejected } from '@/stores/quickLog/spokenCommands'

/** The banner's words for the last spoken command. A save has the usual confirmation. */
export function useCommandNotice(): { text: string; rejected: boolean } | null {
  const { t } = useTranslation()
  const outcome = useQuickLog(state => (state.mayLeaveBlanks ? null : state.lastCommand))
  if (!outcome || outcome.kind === 'saved') return null
  const text = t(`dictation.${outcome.kind}`, { hive: outcome.hiveName })
  return { text, rejected: wasRejected(outcome) }
}
