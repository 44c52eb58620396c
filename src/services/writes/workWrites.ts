import { photosOf } from '@/domain/attachments/photos'
import { nameGiver } from '@/domain/hives/hiveNames'
import { activeHives, type HiveIndex, type HiveRecord } from '@/domain/hives/hiveIndex'
import { groupedBy } from '@/domain/lists/grouping'
import { mapInSteps, type Steps } from '@/domain/lists/steps'
import type { Hive } from '@/domain/records/hive'
import { liveOfType, type AnyRecord } from '@/domain/records/record'
import { isJobKind, type Action, type Job } from '@/domain/records/work'
import type { ActionRecord } from '@/domain/work/actions'
import {
  deadButArchived,
  effectsOf,
  misplacedHives,
  type ActionChange,
  type Story,
} from '@/domain/work/effects'
import type { JobValues } from '@/domain/work/jobForm'
import { notedAt, type JobRecord } from '@/domain/work/jobs'
import type { Places } from '@/domain/work/place'
import { deletedRecord, editedRecord, newRecord } from './recordWrites'

type Identity = Parameters<typeof newRecord>[2]

/** The action comes first, then the hives and other moves that it changes. */
type ActionWrite = [ActionRecord, ...AnyRecord[]]

type FreeName = (apiaryId: string, name: string) => string

/** Follows the hives as they arrive, so that no two in an apiary are given one name. */
function freeNames(hiveIndex: HiveIndex): FreeName {
  const givers = new Map<string, (name: string) => string>()
  return (apiaryId, name) => {
    const give =
      givers.get(apiaryId) ??
      nameGiver(activeHives(hiveIndex, apiaryId).map(({ data }) => data.name))
    givers.set(apiaryId, give)
    return give(name)
  }
}

/** Each hive that is to be active gets a name that is free in its apiary. */
function editedHives(
  edits: ReadonlyMap<string, Partial<Hive>>,
  hiveIndex: HiveIndex,
  freeName = freeNames(hiveIndex),
): HiveRecord[] {
  return [...edits].flatMap(([hiveId, changes]) => {
    const hive = hiveIndex.hiveById.get(hiveId)
    if (!hive) return []
    const { name, status, apiaryId } = { ...hive.data, ...changes }
    const free = status === 'active' ? freeName(apiaryId, name) : name
    return editedRecord(hive, free === name ? changes : { ...changes, name: free })
  })
}

/** Corrects the hives that two devices have left in the wrong apiary or with the wrong status. */
export function hivesSettled(places: Places): HiveRecord[] {
  const edits = misplacedHives(places)
  for (const id of deadButArchived(places)) edits.set(id, { ...edits.get(id), status: 'dead' })
  return editedHives(edits, places.hiveIndex)
}

/** The records that follow from a change, and what it settles of the action itself. */
function consequences(
  change: ActionChange,
  story: Story,
  freeName?: FreeName,
): [Partial<Action>, AnyRecord[]] {
  const { hives, moveStarts } = effectsOf(change, story)
  const ownId = change.after?.id ?? ''
  const records: AnyRecord[] = editedHives(hives, story.hiveIndex, freeName)
  for (const move of liveOfType(story.history, 'action')) {
    const fromApiaryId = moveStarts.get(move.id)
    if (fromApiaryId && move.id !== ownId) records.push(editedRecord(move, { fromApiaryId }))
  }
  return [moveStarts.has(ownId) ? { fromApiaryId: moveStarts.get(ownId) } : {}, records]
}

export function newAction(
  data: Action,
  story: Story,
  identity?: Identity,
  freeName?: FreeName,
): ActionWrite {
  const after = newRecord('action', data, identity)
  const [settled, others] = consequences({ after }, story, freeName)
  return [{ ...after, data: { ...after.data, ...settled } }, ...others]
}

/** The same action on each hive. `story.history` holds the histories of them all. */
export function* newActions(
  hiveIds: readonly string[],
  work: Omit<Action, 'hiveId'>,
  story: Story,
  idFor?: (hiveId: string) => string,
): Steps<AnyRecord[]> {
  const histories = groupedBy(liveOfType(story.history, 'action'), ({ data }) => data.hiveId)
  const { hiveIndex } = story
  const freeName = freeNames(hiveIndex)
  const writes = yield* mapInSteps(hiveIds, hiveId => {
    const own = { hiveIndex, history: histories.get(hiveId) ?? [] }
    return newAction({ ...work, hiveId }, own, { id: idFor?.(hiveId) }, freeName)
  })
  return writes.flat()
}

export function editedAction(
  before: ActionRecord,
  changes: Partial<Action>,
  story: Story,
): ActionWrite {
  const after = { ...before, data: { ...before.data, ...changes } }
  const [settled, others] = consequences({ before, after }, story)
  return [editedRecord(before, { ...changes, ...settled }), ...others]
}

export function deletedAction(before: ActionRecord, story: Story): ActionWrite {
  const [, others] = consequences({ before }, story)
  const photos = photosOf(before.id, story.history).map(photo => deletedRecord(photo))
  return [deletedRecord(before), ...photos, ...others]
}

/** Work done at `createdAt` itself leaves the job standing: "fed, and feed again next time". */
export function newJob(data: Omit<Job, 'doneAt'>, identity?: Identity): JobRecord {
  const blank = { kind: null, dueOn: null, doneAt: null, createdAt: new Date().toISOString() }
  return newRecord('job', { ...blank, ...data }, identity)
}

/** A job that is reopened, or becomes another kind, starts anew: earlier work does not settle it. */
export function editedJob(job: JobRecord, { done, ...changes }: Partial<JobValues>): JobRecord {
  const createdAt = done === false || changes.kind ? new Date().toISOString() : notedAt(job)
  return editedRecord(job, { ...changes, createdAt, ...(done === false && { doneAt: null }) })
}

/** The job, done, and then its action if it has a kind. */
export function tickedJob(job: JobRecord, at: string): [JobRecord, ...ActionRecord[]] {
  const { hiveId, kind } = job.data
  const done = editedRecord(job, { doneAt: at })
  return isJobKind(kind) ? [done, newRecord('action', { hiveId, at, kind })] : [done]
}
