import { withheldThrough } from '../treatments/summary'
import { sortByName } from '../lists/naturalOrder'
import type { ApiaryRecord, HiveRecord } from '../hives/hiveIndex'
import { groupsOf, type Group } from '../lists/grouping'
import type { Overview } from './reminders'

export interface WithdrawalEnd {
  day: string
  apiary: ApiaryRecord
  hive: HiveRecord
  product: string
  /** Later than `day` when another treatment holds the hive's honey back for longer. */
  heldThrough: string
}

export interface AllDayEvent {
  /** The same on every device, which is how an event is known again and not doubled. */
  reference: string
  day: string
  title: string
  notes: string
}

export function referenceOf({ apiary, day }: WithdrawalEnd): string {
  return `beekeeping-log-${apiary.id}-${day}`
}

/** Hives of an apiary that end on one day share an event, so that 40 hives do not make 40. */
export function withdrawalDays({ hiveIndex, summaries }: Overview): Group<WithdrawalEnd>[] {
  const ends = hiveIndex.apiaries.flatMap(apiary =>
    sortByName(hiveIndex.hivesByApiary.get(apiary.id) ?? []).flatMap(hive => {
      const windows = summaries.get(hive.id)?.treatments ?? []
      return windows.map(window => {
        const day = window.lastDay
        const heldThrough = withheldThrough(windows, day) ?? day
        return { day, apiary, hive, product: window.product, heldThrough }
      })
    }),
  )
  return groupsOf(ends, referenceOf)
}
