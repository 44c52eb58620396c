import {
  inEffect,
  takingBack,
  withAnswer,
  withSpeech,
  type QuickAnswers,
} from '@/domain/quickLog/answers'
import { answersOf, entryOn, openEntryDay, type Entry } from '@/domain/quickLog/entry'
import { hivePartition } from '@/services/logbook/partitionNames'
import { useClockStore } from '@/stores/clockStore'
import { answer } from '@/stores/quickLog/draftActions'
import { useHiveSummary } from './useLogbook'
import { usePartitions } from './usePartition'
import { useQuickLog, useSpeechReader } from './useQuickLog'
import { useSession } from './useSession'

interface QuickAnswersView {
  /** What Save would leave: the unsaved answers, over today's entry if they add to one. */
  answers: QuickAnswers
  /** What was tapped, with the gaps filled by what the notes say. */
  unsaved: QuickAnswers
  entry: Entry | null
  /** What that entry holds. */
  saved: QuickAnswers
  give: (change: QuickAnswers) => void
  /** Drops unsaved answers. Giving null would also erase what the entry holds. */
  takeBack: (change: QuickAnswers) => void
}

const NONE: QuickAnswers = {}

/** History is read only for a hive that was logged today, never on the way to the next one. */
function useEntry(hiveId: string): Entry | null {
  const summary = useHiveSummary(hiveId)
  const openDay = useClockStore(({ now }) => openEntryDay(summary, now))
  const day = useQuickLog(({ drafts }) => (drafts[hiveId] ? drafts[hiveId].addsTo : openDay))
  const [history] = usePartitions(day ? [hivePartition(hiveId)] : []).contents
  return day ? entryOn(history ?? [], day, summary?.work.emptiedAt) : null
}

export function useQuickAnswers(hiveId: string): QuickAnswersView {
  const { quickLog } = useSession()
  const readSpeech = useSpeechReader(hiveId)
  const entry = useEntry(hiveId)
  const tapped = useQuickLog(({ drafts }) => drafts[hiveId]?.answers ?? NONE)
  const unsaved = withSpeech(tapped, readSpeech(tapped.notes ?? ''))
  const saved = entry ? answersOf(entry) : NONE
  return {
    answers: inEffect(withAnswer(saved, unsaved)),
    unsaved,
    entry,
    saved,
    give: change => answer(quickLog, hiveId, change),
    takeBack: change => answer(quickLog, hiveId, takingBack(change, saved)),
  }
}
