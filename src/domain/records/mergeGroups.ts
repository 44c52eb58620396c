import type { RecordType } from './registry'

const MITE_SAMPLE = ['miteCount', 'sampleBees']

/** Fields that are only valid together. They are stamped and merged as one. */
const GROUPS = new Map<RecordType, readonly (readonly string[])[]>([
  ['apiary', [['lat', 'lon']]],
  ['hive', [['apiaryId', 'movedAt']]],
  ['inspection', [['queenStatus', 'queenAnswer', 'eggsSeen'], MITE_SAMPLE]],
  [
    'action',
    [
      ['kind', 'amount', 'feed'],
      ['fromApiaryId', 'toApiaryId'],
      ['otherHiveId', 'archivedHiveId'],
      MITE_SAMPLE,
    ],
  ],
  ['job', [['kind', 'text']]],
  [
    'treatment',
    [
      ['startAt', 'endAt', 'applications'],
      ['product', 'purchaseId'],
    ],
  ],
  ['harvest', [['weightKg', 'sharedAmong']]],
  ['label', [['netWeight', 'weightUnit']]],
  ['sale', [['unitPrice', 'cost', 'currency']]],
  ['inventoryItem', [['qty', 'lowAt', 'unit']]],
  ['checklistItem', [['done', 'season']]],
])

/** The field, with any that merge as one with it. */
export function mergeGroupOf(type: string, field: string): readonly string[] {
  return GROUPS.get(type as RecordType)?.find(group => group.includes(field)) ?? [field]
}
