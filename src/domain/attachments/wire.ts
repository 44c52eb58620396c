import { z } from 'zod'
import { analysisSchema } from '../records/attachments'

export const uploadReplySchema = z.object({ remoteKey: z.string() })
export const missingReplySchema = z.object({ ids: z.array(z.string()) })
export const analysisReplySchema = analysisSchema.omit({ hiveId: true })
