import type { ChecklistRecord, WinterTask } from '@/domain/winter/checklist'
import { deletedRecord, editedRecord, newRecord } from './recordWrites'

type Place = Pick<ChecklistRecord['data'], 'apiaryId' | 'season'>

function recordOf({ id, record }: WinterTask, { apiaryId, season }: Place): ChecklistRecord {
  return record ?? newRecord('checklistItem', { apiaryId, season, done: false }, { id })
}

export function newTask({ apiaryId, season }: Place, label: string): ChecklistRecord {
  const addedAt = new Date().toISOString()
  return newRecord('checklistItem', { apiaryId, season, label, done: false, addedAt })
}

export function toggledTask(task: WinterTask, place: Place): ChecklistRecord {
  return editedRecord(recordOf(task, place), { done: !task.done, season: place.season })
}

/** Unchanged words are not stored, so a standard task keeps following the language. */
export function rewordedTask(task: WinterTask, place: Place, label: string): ChecklistRecord {
  return editedRecord(recordOf(task, place), label === task.label ? {} : { label })
}

export function removedTask(task: WinterTask, place: Place): ChecklistRecord {
  return deletedRecord(recordOf(task, place))
}
