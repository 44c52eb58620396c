import { withSpeech, type QuickAnswers } from '@/domain/quickLog/answers'
import { answer } from '@/stores/quickLog/draftActions'
import { useQuickLog, useVoiceReader } from './useQuickLog'
import { useSession } from './useSession'

interface QuickAnswersView {
  /** What was tapped, with the gaps filled by what the notes say. */
  answers: QuickAnswers
  give: (change: QuickAnswers) => void
}

const NONE: QuickAnswers = {}

export function useQuickAnswers(hiveId: string): QuickAnswersView {
  const { quickLog } = useSession()
  const readSpeech = useVoiceReader()
  const tapped = useQuickLog(({ drafts }) => drafts[hiveId]?.answers ?? NONE)
  return {
    answers: withSpeech(tapped, readSpeech(tapped.notes ?? '')),
    give: change => answer(quickLog, hiveId, change),
  }
}
