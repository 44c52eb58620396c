import { groupsOf } from '../lists/grouping'
import { lastChangedAt } from '../records/merge'
import type { RecordOf } from '../records/record'
import { foldName, nameGiver } from './hiveNames'

type HiveRecord = RecordOf<'hive'>

const claimedAt = (hive: HiveRecord): number => lastChangedAt(hive, ['name', 'apiaryId', 'status'])

/**
 * One apiary's hives as they are shown. Two devices, or Restore, can give two active hives one
 * name. The one that had it first keeps it, and the next is shown as "Hive 4 (2)" on every device.
 */
export function toldApart(hives: HiveRecord[]): HiveRecord[] {
  const active = hives.filter(({ data }) => data.status === 'active')
  const clashes = groupsOf(active, ({ data }) => foldName(data.name)).filter(it => it.length > 1)
  if (clashes.length === 0) return hives

  const freeName = nameGiver(active.map(({ data }) => data.name))
  const renamed = new Map<HiveRecord, HiveRecord>()
  for (const clash of clashes) {
    const [, ...later] = clash.sort((a, b) => claimedAt(a) - claimedAt(b) || (a.id < b.id ? -1 : 1))
    for (const hive of later) {
      const name = freeName(hive.data.name)
      renamed.set(hive, { ...hive, data: { ...hive.data, name }, storedData: hive.data })
    }
  }
  return hives.map(hive => renamed.get(hive) ?? hive)
}
