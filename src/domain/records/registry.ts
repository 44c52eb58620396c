import type { z } from 'zod'
import { apiarySchema } from './apiary'
import { attachmentSchemas } from './attachments'
import { badgeSchema } from './badge'
import { harvestSchemas } from './harvests'
import { hiveSchema } from './hive'
import { inspectionSchema } from './inspection'
import { photoSchema } from './photo'
import { settingsSchema } from './settings'
import { supplySchemas } from './supplies'
import { treatmentSchemas } from './treatments'
import { workSchemas } from './work'

/** A type listed here is stored, synced and validated with no further code. */
export const recordSchemas = {
  apiary: apiarySchema,
  hive: hiveSchema,
  settings: settingsSchema,
  inspection: inspectionSchema,
  photo: photoSchema,
  badge: badgeSchema,
  ...attachmentSchemas,
  ...workSchemas,
  ...treatmentSchemas,
  ...harvestSchemas,
  ...supplySchemas,
}

export type RecordType = keyof typeof recordSchemas
export type DataOf<T extends RecordType> = z.infer<(typeof recordSchemas)[T]>

export function isKnownType(type: string): type is RecordType {
  return Object.hasOwn(recordSchemas, type)
}
