import { useFocusEffect } from 'expo-router'
import { startTransition, useCallback, useState } from 'react'
import { notesWith, searchWords } from '@/domain/search/notes'
import { searchNotes, type FoundNotes } from '@/services/search/searchNotes'
import { useLogbook } from './useLogbook'
import { useSession } from './useSession'

const FEWEST_LETTERS = 2
const SEARCHING: FoundNotes = { notes: [], status: 'searching' }

/** Null while too little is typed. It searches again on coming back, as a note may have changed. */
export function useNoteSearch(typed: string, limit: number): FoundNotes | null {
  const { logbook } = useSession()
  const isComplete = useLogbook(state => state.isComplete)
  const joined = searchWords(typed).join(' ')
  const query = joined.length < FEWEST_LETTERS ? '' : joined
  // What was found before a download ended is not the answer after it.
  const question = `${isComplete}/${query}`
  const [answer, setAnswer] = useState({ question: '', ...SEARCHING })

  useFocusEffect(
    useCallback(() => {
      if (!query) return undefined
      const stop = new AbortController()
      function show({ notes, status }: FoundNotes): void {
        startTransition(() =>
          setAnswer(shown => {
            // A list that shrank while the same search ran again would lose the reader's place.
            const isRepeat = shown.question === question && status === 'searching'
            const isShorter = notes.length < shown.notes.length
            return { question, status, notes: isRepeat && isShorter ? shown.notes : notes }
          }),
        )
      }
      void searchNotes(logbook, { words: query.split(' '), limit }, stop.signal, show)
      return () => stop.abort()
    }, [logbook, query, question, limit]),
  )
  if (!query) return null
  if (answer.question === question) return answer
  // What still matches stays in view from one keystroke to the next.
  return { ...SEARCHING, notes: notesWith(query.split(' '), answer.notes) }
}
