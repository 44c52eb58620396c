import compress from '@fastify/compress'
import { RECORD_BYTES_LIMIT } from '@/domain/records/validate'
import {
  PUSH_LIMIT,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@/domain/sync/wire'
import { requireUser } from '../auth/tokens'
import type { Routes } from '../context'
import { usageOf } from '../photos/usage'
import { entitlementOf } from '../plans/entitlement'
import { isStorageFull } from '../storage/accountLimit'
import { limitLargeBodies } from '../web/largeBodies'
import { sendJsonText } from '../web/sendJsonText'
import { pull } from './pull'
import { push } from './push'

const PUSH_BYTES_LIMIT = (PUSH_LIMIT + 1) * RECORD_BYTES_LIMIT

export const syncRoutes: Routes = async (app, context) => {
  const { db } = context
  app.addHook('onRequest', requireUser(db))
  limitLargeBodies(app, PUSH_BYTES_LIMIT)
  await app.register(compress, { global: false })

  app.post(
    '/sync',
    {
      bodyLimit: PUSH_BYTES_LIMIT,
      schema: { body: pushRequestSchema, response: { 200: pushReplySchema } },
    },
    ({ userId, body }) => push(context, userId, body),
  )

  app.get(
    '/sync',
    {
      // A page shrinks to an eighth. Brotli would save little more, for more of the server's time.
      compress: { encodings: ['gzip'] },
      schema: { querystring: pullQuerySchema, response: { 200: pullReplySchema } },
    },
    async (request, reply) => {
      const { userId, query } = request
      const { bodies, ...page } = await pull(db, userId, query)
      const rest = {
        ...page,
        serverTime: new Date().toISOString(),
        plan: await entitlementOf(db, userId),
        usage: await usageOf(db, userId),
        isStorageFull: await isStorageFull(context, userId),
      }
      return sendJsonText(
        reply,
        `{"records":[${bodies.join(',')}],${JSON.stringify(rest).slice(1)}`,
      )
    },
  )
}
