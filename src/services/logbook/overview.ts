import type { Overview } from '@/domain/reminders/reminders'
import { deviceDefaults } from '../device/locale'
import { settingsRecordOf, hiveIndexOf } from './coreRecords'
import type { Logbook } from './logbook'
import type { LogbookState } from './logbookState'
import { typePartition } from './partitionNames'

export const CHECKLISTS = typePartition('checklistItem')

export function overviewOf(state: LogbookState): Overview {
  const settings = settingsRecordOf(state)?.data ?? deviceDefaults
  const partition = state.partitions[CHECKLISTS]
  const checklists = typeof partition === 'object' ? partition : undefined
  return { hiveIndex: hiveIndexOf(state), summaries: state.summaries, settings, checklists }
}

/** Settings share a partition with the apiaries, so a change of either makes new apiaries. */
function isSameOverview(a: Overview, b: Overview): boolean {
  return a.hiveIndex === b.hiveIndex && a.summaries === b.summaries && a.checklists === b.checklists
}

export function onOverviewChange({ state }: Logbook, callback: () => void): () => void {
  return state.subscribe((now, before) => {
    if (!isSameOverview(overviewOf(now), overviewOf(before))) callback()
  })
}
