import { liveOfType } from '@/domain/records/record'
import { Logbook } from '@/services/logbook/logbook'
import { hivePartition } from '@/services/logbook/partitionNames'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { answer } from '@/stores/quickLog/draftActions'
import { openQuickLog } from '@/stores/quickLog/quickLogStore'
import { enterRound } from '@/stores/quickLog/roundActions'
import { saveDraft } from '@/stores/quickLog/saveActions'
import { anApiaryWithHives } from './records'

export const { apiary, hives, records } = anApiaryWithHives(2)
export const [first, second] = hives.map(({ id }) => id)
export const ANSWERS = { queen: 'yes', temperament: 4, strength: 3 }
export const noSpeech = () => ({})
export const idle = () => new Promise(resolve => setImmediate(resolve))

/** A phone that keeps a copy of its storage after each write: every state that a kill can leave. */
export async function startPhone(values = new Map(), faults = {}) {
  const memory = createMemoryStorage(values)
  const kills = []
  async function set(entries) {
    for (const entry of entries) {
      await memory.set([entry])
      kills.push(new Map(values))
    }
  }
  const logbook = await Logbook.open({ ...memory, set, ...faults })
  const quickLog = await openQuickLog(logbook, { remove: async () => {} })
  return {
    logbook,
    quickLog,
    kills,
    state: quickLog.state.getState,
    summary: () => logbook.state.getState().summaries.get(first),
    saved: async (type = 'inspection') =>
      liveOfType(await logbook.read([hivePartition(first)]), type),
    /** Answers for the first hive and taps Save. */
    async log(answers, readSpeech = noSpeech) {
      if (answers) answer(quickLog, first, answers)
      const save = await saveDraft(quickLog, first, readSpeech)
      await logbook.settled()
      return save
    },
  }
}

/** In a round of two hives, with `history` synced in beforehand. */
export async function inRound(history = []) {
  const phone = await startPhone()
  await phone.logbook.sync.receive([...records, ...history], '1')
  await enterRound(phone.quickLog, apiary.id)
  await phone.quickLog.change({ screen: { apiaryId: apiary.id } })
  return phone
}

export async function atFirstHive(answers = ANSWERS) {
  const phone = await inRound()
  answer(phone.quickLog, first, answers)
  await idle()
  phone.kills.length = 0
  return phone
}
