import { randomBytes, randomUUID } from 'node:crypto'
import { TAG_CODE_LENGTH, tagCodeFrom } from '@/domain/tags/tagCode'

// Builders of valid records in the wire format, for tests and benchmarks.

export function record(type, data, envelope = {}) {
  const updatedAt = new Date().toISOString()
  return {
    type,
    id: randomUUID(),
    updatedAt,
    writeId: randomUUID(),
    deletedAt: null,
    data,
    ...envelope,
  }
}

export const daysAgo = days => new Date(Date.now() - days * 86_400_000).toISOString()

export const aSettings = (data = {}) =>
  record('settings', { locale: 'en', units: 'metric', ...data }, { id: 'settings' })

export const anApiary = (data = {}) =>
  record('apiary', {
    name: 'Orchard',
    lat: 51.5,
    lon: -1.2,
    notes: '',
    createdAt: daysAgo(0),
    ...data,
  })

export const aHive = (apiary, data = {}) =>
  record('hive', {
    apiaryId: apiary.id,
    name: 'Hive 1',
    qrCode: tagCodeFrom(randomBytes(TAG_CODE_LENGTH)),
    type: 'National',
    status: 'active',
    createdAt: daysAgo(0),
    ...data,
  })

export const anInspection = (hive, data = {}) =>
  record('inspection', {
    hiveId: hive.id,
    at: daysAgo(0),
    mode: 'quick',
    queenStatus: 'seen',
    temperament: 4,
    strength: 3,
    notes: '',
    ...data,
  })

export const anAction = (hive, kind, data = {}) =>
  record('action', { hiveId: hive.id, at: daysAgo(0), kind, ...data })

export const aJob = (hive, data = {}) =>
  record('job', { hiveId: hive.id, kind: null, text: '', dueOn: null, doneAt: null, ...data })

/** An apiary with "Hive 1" to "Hive <count>". `records` holds them all, with the settings. */
export function anApiaryWithHives(count, apiaryData = {}) {
  const apiary = anApiary(apiaryData)
  const hives = Array.from({ length: count }, (_, n) => aHive(apiary, { name: `Hive ${n + 1}` }))
  return { apiary, hives, records: [aSettings(), apiary, ...hives] }
}
