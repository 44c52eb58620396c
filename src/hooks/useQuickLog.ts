import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { createVoiceReader, type SpokenAnswers } from '@/domain/quickLog/voice'
import type { QuickLogState } from '@/stores/quickLog/quickLogState'
import { i18n } from '@/lib/i18n'
import { useSession } from './useSession'

type VoiceReader = (notes: string) => SpokenAnswers

export function useQuickLog<T>(select: (state: QuickLogState) => T): T {
  return useStore(useSession().quickLog.state, select)
}

const readers = new Map<string, VoiceReader>()

function readerFor(language: string): VoiceReader {
  return notes => {
    if (!notes) return {}
    const reader =
      readers.get(language) ??
      createVoiceReader(i18n.t('voice', { lng: language, returnObjects: true }))
    readers.set(language, reader)
    return reader(notes)
  }
}

export function useVoiceReader(): VoiceReader {
  return readerFor(useTranslation().i18n.language)
}
