import { groupedBy } from '../lists/grouping'
import { allOfType, type AnyRecord, type RecordOf } from '../records/record'

/** In the order in which they are usually done. These codes are part of record ids. */
const STANDARD_TASKS = [
  'supers',
  'mites',
  'queen',
  'unite',
  'stores',
  'excluder',
  'mice',
  'weatherproof',
  'comb',
  'midwinter',
] as const

type StandardTask = (typeof STANDARD_TASKS)[number]

export type ChecklistRecord = RecordOf<'checklistItem'>

export interface WinterTask {
  id: string
  label: string
  done: boolean
  /** A standard task has none until it is first ticked, reworded or removed. */
  record?: ChecklistRecord
}

export interface Checklist {
  tasks: WinterTask[]
  /** The standard tasks that the keeper took off the list. */
  removed: ChecklistRecord[]
}

/** The same on every phone, so two that tick one task make one record. */
export function standardTaskId(apiaryId: string, task: StandardTask): string {
  return `${apiaryId}:${task}`
}

/** Includes deleted records. */
export function checklistsByApiary(records: readonly AnyRecord[]): Map<string, ChecklistRecord[]> {
  return groupedBy(allOfType(records, 'checklistItem'), ({ data }) => data.apiaryId)
}

/** The standard tasks, then the keeper's own. `records` are this apiary's. */
export function checklistOf(
  { apiaryId, season }: { apiaryId: string; season: number },
  records: readonly ChecklistRecord[],
  wordsFor: (task: StandardTask) => string,
): Checklist {
  const toTask = (id: string, words: string, record?: ChecklistRecord): WinterTask => ({
    id,
    label: record?.data.label ?? words,
    done: !!record?.data.done && record.data.season === season,
    record,
  })
  const standard = STANDARD_TASKS.map(task => {
    const id = standardTaskId(apiaryId, task)
    const record = records.find(other => other.id === id)
    return toTask(id, wordsFor(task), record)
  })
  const added = ({ data }: ChecklistRecord): number => Date.parse(data.addedAt ?? '') || 0
  const own = records
    .filter(({ id, data }) => data.label && !standard.some(task => task.id === id))
    .sort((a, b) => added(a) - added(b) || (a.id < b.id ? -1 : 1))
    .map(record => toTask(record.id, '', record))
  return {
    tasks: [...standard, ...own].filter(({ record }) => !record?.deletedAt),
    removed: standard.flatMap(({ record }) => (record?.deletedAt ? record : [])),
  }
}

export function isChecklistDone(
  winter: { apiaryId: string; season: number },
  records: readonly ChecklistRecord[] = [],
): boolean {
  return records.length > 0 && checklistOf(winter, records, String).tasks.every(({ done }) => done)
}
