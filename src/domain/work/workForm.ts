import { z } from 'zod'
import { activeHives, type HiveRecord } from '../hives/hiveIndex'
import { isNameTaken, numberedNames } from '../hives/hiveNames'
import {
  miteFields,
  momentFields,
  photoFields,
  readMites,
  readMoment,
  reportProblem,
  typedMites,
  typedMoment,
  type FormPhoto,
} from '../inspection/visitFields'
import { idField, textField } from '../records/fields'
import { HIVE_NAME_LIMIT } from '../records/hive'
import type { Units } from '../records/settings'
import { actionSchema, FEEDS, type Action, type Feed } from '../records/work'
import { optionalNumber, typedNotes } from '../typing/formFields'
import { optionalVolume, optionalWeight, typedVolume, typedWeight } from '../typing/measures'
import { typedQueenYear } from '../typing/queenYear'
import type { ActionRecord } from './actions'
import type { Story } from './effects'
import type { FeedSummary } from './feed'
import { canAddHive, DETAILS, type Detail } from './kinds'
import { movesOldestFirst } from './place'

/** In place of the other hive's id. No id holds a plus sign. */
export const NEW_HIVE = '+'

const MOST_BOXES = 20
const { shape } = actionSchema
const amountField = shape.amount.unwrap().unwrap()

// Each feed has an amount of its own, so that each can offer last time's.
const fields = z.object({
  hiveIds: z.array(idField).min(1),
  kind: shape.kind.nullable().pipe(shape.kind),
  feed: z.enum(FEEDS).nullable(),
  syrup: optionalNumber(amountField),
  fondant: optionalNumber(amountField),
  pollen: optionalNumber(amountField),
  boxes: optionalNumber(z.number().int().min(1).max(MOST_BOXES)),
  weight: optionalNumber(amountField),
  queenYear: typedQueenYear,
  queenSource: shape.queenSource.unwrap().unwrap(),
  otherApiaryId: z.string(),
  otherHiveId: z.string(),
  newHiveName: textField(HIVE_NAME_LIMIT),
  emptied: z.enum(['other', 'this', 'none']),
  ...miteFields.shape,
  fromApiaryId: z.string(),
  toApiaryId: z.string(),
  cause: shape.cause.unwrap().unwrap(),
  ...momentFields.shape,
  notes: typedNotes,
  ...photoFields.shape,
})

export type WorkTyped = z.input<typeof fields>
type Read = z.output<typeof fields>

export interface WorkValues {
  hiveIds: string[]
  /** What its kind does not hold is null, so that changing the kind leaves nothing behind. */
  work: Omit<Action, 'hiveId'>
  newHive: { apiaryId: string; name: string; type: string } | null
  photos: FormPhoto[]
}

export interface WorkFormSource extends Story {
  /** The first is the one that `history` and `action` belong to. */
  hives: readonly [HiveRecord, ...HiveRecord[]]
  action?: ActionRecord
  /** When the form was opened. */
  now: string
  units: Units
}

const DETAIL_FIELDS: Record<Detail, (keyof WorkTyped)[]> = {
  feed: [...FEEDS],
  boxes: ['boxes'],
  weight: ['weight'],
  queen: ['queenYear', 'queenSource'],
  otherHive: ['otherHiveId'],
  mites: ['miteCount', 'sampleBees'],
  route: ['fromApiaryId', 'toApiaryId'],
  cause: ['cause'],
}

/** Blanks the fields that are out of sight, so that they are neither checked nor saved. */
function shownOnly(typed: WorkTyped): WorkTyped {
  const { kind, otherHiveId } = typed
  const details: readonly string[] = kind ? DETAILS[kind] : []
  const hidden = [
    ...Object.entries(DETAIL_FIELDS).flatMap(([detail, names]) =>
      details.includes(detail) ? [] : names,
    ),
    ...FEEDS.filter(feed => feed !== typed.feed),
    ...(otherHiveId === NEW_HIVE && canAddHive(kind) ? [] : ['newHiveName']),
    ...(otherHiveId === NEW_HIVE && !canAddHive(kind) ? ['otherHiveId'] : []),
  ]
  const blanks = Object.fromEntries(hidden.map(name => [name, '']))
  return { ...typed, ...blanks, feed: kind === 'fed' ? typed.feed : null }
}

/** Where the hive's last other move before this time took it. A first move must be told. */
export function arrivedFrom({ history, action }: WorkFormSource, time: number): string | undefined {
  const earlier = movesOldestFirst(history).findLast(
    ({ id, data }) => id !== action?.id && Date.parse(data.at) <= time,
  )
  return earlier?.data.toApiaryId ?? undefined
}

const namesIn = ({ hiveIndex }: Story, apiaryId: string): string[] =>
  activeHives(hiveIndex, apiaryId).map(({ data }) => data.name)

interface Offers {
  lastFeeds: FeedSummary['last']
  /** The word that a new hive's name starts with. */
  hiveWord: string
  photos: FormPhoto[]
}

export function typedWork(source: WorkFormSource, offers: Offers): WorkTyped {
  const { hives, hiveIndex, history, action, now, units } = source
  const from: Partial<Action> = action?.data ?? {}
  const home = hives[0].data.apiaryId
  // Nothing is offered on a stored action: it would read as if it had been recorded.
  const feeds = action ? [from] : offers.lastFeeds
  const amountOf = (feed: Feed): Action['amount'] =>
    feeds.find(given => given.feed === feed)?.amount
  const counted = from.kind && DETAILS[from.kind].includes('boxes')
  const unarchived = from.kind === 'united' && from.otherHiveId && !from.archivedHiveId
  return {
    hiveIds: hives.map(({ id }) => id),
    kind: from.kind ?? null,
    feed: feeds[0]?.feed ?? null,
    syrup: typedVolume(amountOf('syrup'), units),
    fondant: typedWeight(amountOf('fondant'), units),
    pollen: typedWeight(amountOf('pollen'), units),
    boxes: String((counted && from.amount) || 1),
    weight: from.kind === 'weighed' ? typedWeight(from.amount, units) : '',
    queenYear: String(from.queenYear ?? ''),
    queenSource: from.queenSource ?? '',
    otherApiaryId: hiveIndex.hiveById.get(from.otherHiveId ?? '')?.data.apiaryId ?? home,
    otherHiveId: from.otherHiveId ?? '',
    newHiveName: numberedNames(offers.hiveWord, 1, namesIn(source, home))[0] ?? '',
    emptied: from.archivedHiveId === hives[0].id ? 'this' : unarchived ? 'none' : 'other',
    ...typedMites(from),
    fromApiaryId: movesOldestFirst(history)[0]?.data.fromApiaryId ?? home,
    toApiaryId: from.toApiaryId ?? '',
    cause: from.cause ?? '',
    ...typedMoment(from.at ?? now),
    notes: from.notes ?? '',
    photos: offers.photos,
    photoWork: 'idle',
  }
}

function readWork(read: Read, source: WorkFormSource, check: z.RefinementCtx): WorkValues {
  const { kind, feed, hiveIds, photos, toApiaryId, newHiveName, otherApiaryId } = read
  const [hive] = source.hives
  const stored = source.action?.data
  const at = readMoment(read, stored?.at ?? source.now, check)
  const addsHive = read.otherHiveId === NEW_HIVE
  const otherHiveId = addsHive ? '' : read.otherHiveId
  const emptied = { other: otherHiveId, this: hive.id, none: '' }[read.emptied]
  const fromApiaryId = toApiaryId && (arrivedFrom(source, Date.parse(at)) ?? read.fromApiaryId)

  if (kind === 'moved' && !toApiaryId) reportProblem(check, 'required', 'toApiaryId')
  if (toApiaryId && toApiaryId === fromApiaryId) reportProblem(check, 'alreadyThere', 'toApiaryId')
  if (kind === 'note' && !read.notes && photos.length === 0)
    reportProblem(check, 'required', 'notes')
  if (addsHive && !newHiveName) reportProblem(check, 'required', 'newHiveName')
  if (addsHive && isNameTaken(newHiveName, namesIn(source, otherApiaryId))) {
    reportProblem(check, 'nameTaken', 'newHiveName')
  }
  return {
    hiveIds,
    photos,
    newHive: addsHive ? { apiaryId: otherApiaryId, name: newHiveName, type: hive.data.type } : null,
    work: {
      kind,
      at,
      feed,
      amount: feed ? read[feed] : (read.boxes ?? read.weight),
      otherHiveId: otherHiveId || null,
      archivedHiveId: (kind === 'united' && otherHiveId && emptied) || null,
      queenYear: read.queenYear,
      queenSource: read.queenSource || null,
      ...readMites(read, check),
      fromApiaryId: fromApiaryId || null,
      toApiaryId: toApiaryId || null,
      cause: read.cause || null,
      notes: read.notes || null,
    },
  }
}

export function workFormSchema(source: WorkFormSource): z.ZodType<WorkValues, WorkTyped> {
  const { units, action } = source
  const weight = optionalWeight(amountField, units, action?.data.amount)
  const syrup = optionalVolume(amountField, units, action?.data.amount)
  return z
    .custom<WorkTyped>()
    .transform(shownOnly)
    .pipe(fields.extend({ syrup, fondant: weight, pollen: weight, weight }))
    .transform((read, check) => readWork(read, source, check))
}
