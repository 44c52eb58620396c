import type { RecordType } from './registry'

const MITE_SAMPLE = ['miteCount', 'sampleBees']

interface Amounts {
  amounts: readonly string[]
  unit: string
}

const AMOUNTS = new Map<RecordType, Amounts>([
  ['sale', { amounts: ['unitPrice', 'cost'], unit: 'currency' }],
  ['inventoryItem', { amounts: ['qty', 'lowAt'], unit: 'unit' }],
])

/** Fields that are only valid together, and so merge as one. */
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
  ...[...AMOUNTS].map(([type, { amounts, unit }]) => [type, [[...amounts, unit]]] as const),
  ['checklistItem', [['done', 'season']]],
])

/** The field, with any that merge as one with it. */
export function mergeGroupOf(type: string, field: string): readonly string[] {
  return GROUPS.get(type as RecordType)?.find(group => group.includes(field)) ?? [field]
}

/** A type's amounts that are in one group only because they share a unit. */
export function amountsOf(type: string): Amounts | undefined {
  return AMOUNTS.get(type as RecordType)
}
