import { liveOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import { indexHives, type HiveIndex } from '@/domain/hives/hiveIndex'
import type { LogbookState } from './logbookState'
import { CORE_PARTITION } from './partitionNames'

interface CoreIndex {
  hiveIndex: HiveIndex
  settings: RecordOf<'settings'> | undefined
}

const indexes = new WeakMap<readonly AnyRecord[], CoreIndex>()

/** Built once for each change of the core partition, however many screens ask. */
function indexCore({ partitions }: LogbookState): CoreIndex {
  const core = partitions[CORE_PARTITION]
  if (typeof core !== 'object') throw new Error('A logbook opens with its core partition')
  const index = indexes.get(core) ?? {
    hiveIndex: indexHives(core),
    settings: liveOfType(core, 'settings')[0],
  }
  indexes.set(core, index)
  return index
}

export const hiveIndexOf = (state: LogbookState): HiveIndex => indexCore(state).hiveIndex

export const settingsRecordOf = (state: LogbookState): CoreIndex['settings'] =>
  indexCore(state).settings
