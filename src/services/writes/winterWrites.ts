import type { ChecklistRecord, WinterTask } from '@/domain/winter/checklist'
import { deletedRecord, editedRecord, newRecord, sharedRecord } from './recordWrites'

type Checklist = Pick<ChecklistRecord['data'], 'apiaryId' | 'season'>

function recordOf({ id, record }: WinterTask, { apiaryId, season }: Checklist): ChecklistRecord {
  return record ?? sharedRecord('checklistItem', id, { apiaryId, season, done: false })
}

export function newTask({ apiaryId, season }: Checklist, label: string): ChecklistRecord {
  const addedAt = new Date().toISOString()
  return newRecord('checklistItem', { apiaryId, season, label, done: false, addedAt })
}

export function toggledTask(task: WinterTask, checklist: Checklist): ChecklistRecord {
  return editedRecord(recordOf(task, checklist), { done: !task.done, season: checklist.season })
}

/** Unchanged words are not stored, so a standard task keeps following the language. */
export function rewordedTask(
  task: WinterTask,
  checklist: Checklist,
  label: string,
): ChecklistRecord {
  return editedRecord(recordOf(task, checklist), label === task.label ? {} : { label })
}

export function removedTask(task: WinterTask, checklist: Checklist): ChecklistRecord {
  return deletedRecord(recordOf(task, checklist))
}
