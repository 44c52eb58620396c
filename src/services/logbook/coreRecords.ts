import { liveOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import { indexYards, type Yards } from '@/domain/hives/yards'
import type { LogbookState } from './logbookState'
import { CORE_SHELF } from './shelfNames'

interface CoreIndex {
  yards: Yards
  settings: RecordOf<'settings'> | undefined
}

const indexes = new WeakMap<readonly AnyRecord[], CoreIndex>()

/** Built once for each change of the core shelf, however many screens ask. */
function indexCore({ shelves }: LogbookState): CoreIndex {
  const core = shelves[CORE_SHELF]
  if (typeof core !== 'object') throw new Error('A logbook opens with its core shelf')
  const index = indexes.get(core) ?? {
    yards: indexYards(core),
    settings: liveOfType(core, 'settings')[0],
  }
  indexes.set(core, index)
  return index
}

export const yardsOf = (state: LogbookState): Yards => indexCore(state).yards

export const settingsRecordOf = (state: LogbookState): CoreIndex['settings'] =>
  indexCore(state).settings
