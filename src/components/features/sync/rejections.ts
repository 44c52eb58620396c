import type { Href } from 'expo-router'
import type { ParseKeys, TFunction } from 'i18next'
import { hiveIdOf, type AnyRecord } from '@/domain/records/record'

interface Kind {
  name: ParseKeys
  /** Where such a record is edited. */
  editor?: (id: string, hiveId: string | null) => Href
}

const KINDS = new Map(
  Object.entries<Kind>({
    apiary: { name: 'sync.kind.apiary', editor: id => `/apiary/${id}/edit` },
    hive: { name: 'sync.kind.hive', editor: id => `/hive/${id}/edit` },
    inspection: {
      name: 'sync.kind.inspection',
      editor: (id, hiveId) => `/hive/${hiveId}/inspection/${id}/edit`,
    },
    treatment: {
      name: 'sync.kind.treatment',
      editor: (id, hiveId) => `/hive/${hiveId}/treatment/${id}`,
    },
    harvest: { name: 'sync.kind.harvest', editor: (id, hiveId) => `/hive/${hiveId}/harvest/${id}` },
    action: { name: 'work.what', editor: (id, hiveId) => `/hive/${hiveId}/work/${id}` },
    job: { name: 'job.name', editor: (id, hiveId) => `/hive/${hiveId}/job/${id}` },
    photo: { name: 'quickLog.photo' },
    batch: { name: 'more.harvests', editor: id => `/batch/${id}` },
    sale: { name: 'more.sales', editor: id => `/sales/${id}` },
    inventoryItem: { name: 'more.inventory', editor: id => `/inventory/${id}` },
    medicinePurchase: { name: 'more.medicines', editor: id => `/medicines/${id}` },
    checklistItem: { name: 'more.winter', editor: () => '/winter' },
    settings: { name: 'more.settings', editor: () => '/settings' },
  }),
)

const FIELDS = new Map(
  Object.entries<ParseKeys>({
    at: 'common.date',
    notes: 'common.notes',
    lat: 'apiary.latitude',
    lon: 'apiary.longitude',
    queenYear: 'hive.queenYear',
    temperament: 'rating.temperament.name',
    strength: 'rating.strength.name',
    broodPattern: 'rating.broodPattern.name',
    miteCount: 'mites.count',
    sampleBees: 'mites.sample',
  }),
)

const REASONS = new Map(
  Object.entries<ParseKeys>({
    invalid_field: 'sync.reason.invalid',
    too_large: 'sync.reason.tooLarge',
    unknown_type: 'sync.reason.unknownType',
    hive_changed: 'sync.reason.hiveChanged',
  }),
)

export function kindOf({ type }: AnyRecord): ParseKeys {
  return KINDS.get(type)?.name ?? 'sync.kind.other'
}

export function editorOf(record: AnyRecord): Href | undefined {
  return record.deletedAt
    ? undefined
    : KINDS.get(record.type)?.editor?.(record.id, hiveIdOf(record))
}

/** `reason` is the server's `code` or `code:field`. */
export function describeReason(t: TFunction, reason: string): string {
  const [code = '', field = ''] = reason.split(':')
  const label = FIELDS.get(field)
  if (label) return t('sync.reason.field', { field: t(label) })
  return t(REASONS.get(code) ?? 'sync.reason.other')
}
