import type { HarvestValues } from '@/domain/harvests/harvestForm'
import { warningsOf } from '@/domain/harvests/warnings'
import { groupedBy } from '@/domain/lists/grouping'
import { mapInSteps, type Steps } from '@/domain/lists/steps'
import type { Harvest } from '@/domain/records/harvests'
import { changedFields } from '@/domain/records/merge'
import { liveOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import { apiaryNote, type Places } from '@/domain/work/place'
import { editedRecord, newRecord } from './recordWrites'

type HarvestRecord = RecordOf<'harvest'>

interface HarvestContext {
  places: Places
  /** Holds the treatments of the hives concerned. */
  history: readonly AnyRecord[]
}

/** The form saves only once its warnings are confirmed. */
function withWarnings(id: string, data: Harvest, history: readonly AnyRecord[]): Harvest {
  const warnings = warningsOf({ id, data }, history)
  return warnings.length > 0 || data.warnings ? { ...data, warnings } : data
}

/** One harvest for each hive, with an even share of the weight, and their batch if it is new. */
export function* newHarvests(
  { hiveIds, confirmed: _confirmed, ...values }: HarvestValues,
  { places, history }: HarvestContext,
  idFor: (key: string) => string,
): Steps<{ batchId: string; records: AnyRecord[] }> {
  const { at } = values
  const batchId = values.batchId || idFor('batch')
  const treatments = groupedBy(liveOfType(history, 'treatment'), ({ data }) => data.hiveId)
  const harvests = yield* mapInSteps(hiveIds, hiveId => {
    const id = idFor(`harvest/${hiveId}`)
    const data = {
      ...values,
      batchId,
      hiveId,
      hiveName: places.hiveIndex.hiveById.get(hiveId)?.data.name,
      ...apiaryNote(places, hiveId, at),
      weightKg: values.weightKg / hiveIds.length,
      ...(hiveIds.length > 1 && { sharedAmong: hiveIds.length }),
    }
    return newRecord('harvest', withWarnings(id, data, treatments.get(hiveId) ?? []), { id })
  })
  const batch = values.batchId ? [] : [newRecord('batch', { jarsFilled: 0, at }, { id: batchId })]
  return { batchId, records: [...batch, ...harvests] }
}

export function editedHarvest(
  harvest: HarvestRecord,
  { hiveIds: _fixed, confirmed: _confirmed, ...values }: Partial<HarvestValues>,
  { places, history }: HarvestContext,
): HarvestRecord {
  const changes = changedFields<Partial<Harvest>>(harvest.data, values)
  const data = {
    ...harvest.data,
    ...changes,
    ...(changes.at && apiaryNote(places, harvest.data.hiveId, changes.at)),
    // A weight that was typed for this hive is no longer a share.
    ...(changes.weightKg && { sharedAmong: null }),
  }
  return editedRecord(harvest, withWarnings(harvest.id, data, history))
}
