import { useStore } from 'zustand'
import type { QuickAnswers } from '@/domain/quickLog/answers'
import { currentSpeech } from '@/lib/speech'
import type { QuickLogState } from '@/stores/quickLog/quickLogState'
import { nameOfHive } from '@/stores/quickLog/spokenCommands'
import { useScreenStores } from './useScreenStores'
import { useSession } from './useSession'

export function useQuickLog<T>(select: (state: QuickLogState) => T): T {
  return useStore(useScreenStores().quickLog, select)
}

export function useSpeechReader(hiveId: string): (notes: string) => QuickAnswers {
  const { quickLog } = useSession()
  return notes => (notes ? currentSpeech().answersIn(notes, nameOfHive(quickLog, hiveId)) : {})
}
