import type { PhotoRecord } from '@/domain/attachments/photos'
import type { Steps } from '@/domain/lists/steps'
import { liveOfType, type AnyRecord } from '@/domain/records/record'
import type { ActionRecord } from '@/domain/work/actions'
import type { Story } from '@/domain/work/effects'
import type { WorkValues } from '@/domain/work/workForm'
import { newHives } from './hiveWrites'
import { changedPhotos } from './photoWrites'
import { editedAction, newActions } from './workWrites'

interface WorkEdit {
  action: ActionRecord
  changes: Partial<WorkValues['work']>
  /** The photos that the form began with. */
  photos: readonly PhotoRecord[]
}

function withoutBlanks<T extends object>(data: T): T {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value !== null)) as T
}

/** All that the work form saves: its actions and their effects, a split's new hive, and photos. */
export function* savedWork(
  { hiveIds, work, newHive, photos }: WorkValues,
  story: Story,
  idFor: (key: string) => string,
  edit?: WorkEdit,
): Steps<AnyRecord[]> {
  const hives = newHive
    ? newHives(newHive.apiaryId, { ...newHive, names: [newHive.name], queenYear: null })
    : []
  const link = hives[0] && { otherHiveId: hives[0].id }
  const records = edit
    ? editedAction(edit.action, { ...edit.changes, ...link }, story)
    : yield* newActions(hiveIds, { ...withoutBlanks(work), ...link }, story, idFor)
  const [action] = liveOfType(records, 'action')
  return [...hives, ...records, ...(action ? changedPhotos(action, photos, edit?.photos) : [])]
}
