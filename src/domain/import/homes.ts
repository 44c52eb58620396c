import { countInUse, PLANS, type Plan } from '../billing/plans'
import {
  findLiveApiary,
  findLiveHive,
  isActive,
  type HiveIndex,
  type HiveRecord,
} from '../hives/hiveIndex'
import { groupedBy, groupedInSteps, groupsOf } from '../lists/grouping'
import { mapInSteps, type Steps } from '../lists/steps'
import { apiaryIdOf, type Places } from '../work/place'
import { nameKey, remembered } from './cells'
import { importedId } from './fingerprint'
import type { Visit } from './visits'

/** An apiary or a hive that the log has, or that the import will add. */
interface Home {
  id: string
  name: string
  isNew: boolean
}

export interface HiveHome extends Home {
  apiary: Home
  visits: Visit[]
  /** Its apiary has no hive of this name, and just one other apiary has. */
  hasNamesake: boolean
}

export interface Placing {
  /** For rows that name no apiary: an apiary of the log, or the name of a new one. */
  apiary: { id?: string; name: string }
  /** A name may mean a hive in another apiary. */
  anywhere: boolean
}

function apiaryNamed(hiveIndex: HiveIndex, name: string): Home {
  const key = nameKey(name)
  const id =
    hiveIndex.apiaries.find(({ data }) => nameKey(data.name) === key)?.id ??
    importedId(key, known => hiveIndex.apiaryById.has(known) && !findLiveApiary(hiveIndex, known))
  return { id, name, isNew: !findLiveApiary(hiveIndex, id) }
}

/** Sorts visits into hives, by their names and their apiaries' names. */
export function* findHomes(
  visits: readonly Visit[],
  places: Places,
  placing: Placing,
): Steps<HiveHome[]> {
  const { hiveIndex } = places
  const keyOf = remembered(nameKey)
  const named = remembered(name => apiaryNamed(hiveIndex, name))
  const { id: pickedId, name: pickedName } = placing.apiary
  const picked = pickedId ? { id: pickedId, name: pickedName, isNew: false } : named(pickedName)
  const apiaryOf = ({ apiary }: Visit): Home => (apiary ? named(apiary) : picked)
  const byName = groupedBy([...hiveIndex.hivesByApiary.values()].flat(), h => keyOf(h.data.name))

  const groups = yield* groupedInSteps(visits, one => `${apiaryOf(one).id} ${keyOf(one.hive)}`)
  const homes = yield* mapInSteps([...groups.values()], group => {
    const [{ hive: name, at }] = group
    const apiary = apiaryOf(group[0])
    const namesakes = byName.get(keyOf(name)) ?? []
    const stoodThere = ({ id: hiveId }: HiveRecord): boolean =>
      apiaryIdOf(places, { hiveId }, new Date(at).toISOString()) === apiary.id
    const there = namesakes.filter(hive => hive.data.apiaryId === apiary.id || stoodThere(hive))
    const id = importedId(
      `${apiary.id} ${keyOf(name)}`,
      known => hiveIndex.hiveById.has(known) && !findLiveHive(hiveIndex, known),
    )
    // One that an earlier import added is found by its id, even if it was renamed or moved.
    const found = findLiveHive(hiveIndex, id) ?? there.find(isActive) ?? there[0]
    const hasNamesake = !found && namesakes.length === 1
    const hive = hasNamesake && placing.anywhere ? namesakes[0] : found
    return { id: hive?.id ?? id, name, isNew: !hive, apiary, visits: group, hasNamesake }
  })
  return yield* mapInSteps(
    groupsOf(homes, ({ id }) => id),
    same => ({
      ...same[0],
      visits: same.flatMap(home => home.visits),
      hasNamesake: same.some(home => home.hasNamesake),
    }),
  )
}

/** The ids of those new active hives, most wanted first, that the plan has no room for. */
export function pastTheCap(
  hives: readonly { id: string; apiaryId: string }[],
  hiveIndex: HiveIndex,
  plan: Plan,
): Set<string> {
  const apiaries = new Set(hiveIndex.apiaries.map(({ id }) => id))
  let room = PLANS[plan].hives - countInUse(hiveIndex, 'hives')
  const past = new Set<string>()
  for (const { id, apiaryId } of hives) {
    if (apiaries.size < PLANS[plan].apiaries) apiaries.add(apiaryId)
    if (room > 0 && apiaries.has(apiaryId)) room--
    else past.add(id)
  }
  return past
}
