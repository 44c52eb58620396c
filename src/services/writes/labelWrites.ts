import { keeperFacts, withoutFacts, type LabelFacts } from '@/domain/labels/facts'
import { awaitsPublishing, publicFieldsOf, shownToBuyers } from '@/domain/labels/published'
import type { Label } from '@/domain/records/harvests'
import { changedFields, patchRecord } from '@/domain/records/merge'
import { liveOfType, stampAfter, type RecordOf } from '@/domain/records/record'
import type { Settings } from '@/domain/records/settings'
import { newId } from '../device/random'
import type { Logbook } from '../logbook/logbook'
import { typePartition } from '../logbook/partitionNames'
import { editedRecord, sharedRecord } from './recordWrites'

type LabelRecord = RecordOf<'label'>

interface LabelContext {
  batchId: string
  stored?: LabelRecord
  facts: LabelFacts
  /** The fields that the keeper changed in the form. */
  touched: readonly string[]
}

/** Keeps the keeper's wording, and changes nothing that buyers see. */
export function savedLabel(typed: Label, context: LabelContext): LabelRecord {
  const { batchId, stored, facts, touched } = context
  const held = { ...withoutFacts(typed, facts), published: shownToBuyers(stored?.data) }
  // Where buyers read the same already, a name that was a copy starts to follow the keeper's.
  const label = awaitsPublishing(held, facts.producerName)
    ? held
    : { ...held, published: publicFieldsOf(held) }
  if (stored) return editedRecord(stored, label)
  const chosen = Object.entries(label).filter(([name]) => touched.includes(name))
  return sharedRecord('label', batchId, label, Object.fromEntries(chosen))
}

export function publishedLabel(label: LabelRecord): LabelRecord {
  return editedRecord(label, { published: publicFieldsOf(label.data) })
}

/**
 * The first release copied the keeper's name and address into each label. A copy can be told from
 * the keeper's own wording only while it is still right, so save these before correcting either.
 */
export async function labelsWithoutCopies(
  logbook: Logbook,
  settings: Settings,
): Promise<LabelRecord[]> {
  const labels = liveOfType(await logbook.read([typePartition('label')]), 'label')
  return labels.flatMap(label => {
    const changes = changedFields(label.data, withoutFacts(label.data, keeperFacts(settings)))
    // Barely later than the copy: any real edit outranks it, and the newest label stays the newest.
    const version = { updatedAt: stampAfter(label, 0), writeId: newId() }
    return Object.keys(changes).length > 0 ? [patchRecord(label, { changes }, version)] : []
  })
}
