import { useEffect, useState } from 'react'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { currentSpeech } from '@/lib/speech'
import { haptics } from '@/services/device/haptics'
import { Dictation, hiveOnScreen, notesOf } from '@/stores/quickLog/dictation'
import { openRound, type QuickSave } from '@/stores/quickLog/quickLogState'
import { wasRejected } from '@/stores/quickLog/spokenCommands'

/** Lasts as long as the notes field does, whichever hives come and go under it. */
export function useDictation(
  firstHiveId: string,
  onSaved?: (save: QuickSave | 'unchanged') => void,
): Dictation {
  const { quickLog } = useSession()
  const [dictation] = useState(
    () =>
      new Dictation(quickLog, currentSpeech(), firstHiveId, result => {
        haptics[wasRejected(result) ? 'failure' : 'success']()
        if (result.save) onSaved?.(result.save)
      }),
  )
  useEffect(() => () => dictation.end(), [dictation])
  return dictation
}

/** When a round opens, carries out any command that was spoken just before it was cut short. */
export function useResumedDictation(): void {
  const { quickLog } = useSession()
  const isOpen = useQuickLog(state => !!openRound(state))
  useEffect(() => {
    const hiveId = isOpen && hiveOnScreen(quickLog)
    if (hiveId && notesOf(quickLog, hiveId))
      void new Dictation(quickLog, currentSpeech(), hiveId).settle()
  }, [quickLog, isOpen])
}
