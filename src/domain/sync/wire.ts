import { z } from 'zod'
import { entitlementSchema, usageSchema } from '../account/account'
import { idField, instantField } from '../records/fields'

export const PUSH_LIMIT = 200
export const PAGE_LIMIT = 1000

const marker = z.string().min(1).max(400)

const stamp = z.object({ updatedAt: instantField, writeId: idField })

export const envelopeSchema = z.object({
  type: idField,
  id: idField,
  updatedAt: instantField,
  writeId: idField,
  deletedAt: instantField.nullable().default(null),
  data: z.record(z.string(), z.unknown()),
  stamps: z
    .object({ base: stamp, fields: z.record(z.string(), stamp), deletion: stamp.optional() })
    .optional(),
})

/** Only `writeId` is checked up front, so that one bad record cannot fail the others. */
export const pushRequestSchema = z.object({
  records: z.array(z.looseObject({ writeId: z.string().max(100) })).max(PUSH_LIMIT),
  seen: marker.nullish(),
  /** By the sender's clock. If that is fast, it tells how long ago each record was made. */
  sentAt: instantField.nullish(),
})

export const pushReplySchema = z.object({
  results: z.array(
    z.object({
      writeId: z.string(),
      status: z.enum(['ok', 'rejected']),
      reason: z.string().optional(),
      /** As the server now holds it. Only if it was sent with a time that had not come yet. */
      record: envelopeSchema.optional(),
    }),
  ),
  head: marker,
})

export const pullQuerySchema = z.object({
  since: marker.optional(),
  seen: marker.optional(),
  /** Fewer records, for a weak signal. */
  limit: z.coerce.number().int().min(1).max(PAGE_LIMIT).optional(),
})

export const pullReplySchema = z.object({
  records: z.array(envelopeSchema),
  next: marker,
  more: z.boolean(),
  head: marker,
  /** How many records the account holds; sent with the first page of a first download. */
  total: z.number().optional(),
  /** Lets a device see that its clock is wrong. */
  serverTime: instantField.optional(),
  plan: entitlementSchema,
  usage: usageSchema,
  /** The account is at its storage limit, and the server takes only deletions. */
  isStorageFull: z.boolean().optional(),
})

export type PushRequest = z.infer<typeof pushRequestSchema>
export type PushReply = z.infer<typeof pushReplySchema>
export type PushResult = PushReply['results'][number]
export type PullQuery = z.infer<typeof pullQuerySchema>
export type PullReply = z.infer<typeof pullReplySchema>
