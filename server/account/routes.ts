import { Readable } from 'node:stream'
import { z } from 'zod'
import {
  accountDataSchema,
  accountDeletionSchema,
  accountStatusSchema,
  passwordChangeSchema,
} from '@/domain/account/account'
import { idField } from '@/domain/records/fields'
import { hashPassword, isPasswordOf, storePassword } from '../auth/passwords'
import { requireUser, revokeOtherTokens } from '../auth/tokens'
import { DAY_MS, runWhileServing } from '../chores'
import type { Routes } from '../context'
import type { Database } from '../database/tables'
import { HttpError } from '../errors'
import { sendJsonText } from '../web/sendJsonText'
import { accountData } from './accountData'
import { closeAccount, eraseClosedAccounts, isOpenAccount, wasDeleted } from './deletion'

async function requirePassword(db: Database, userId: string, typed: string): Promise<void> {
  // Not 401, which would tell the app that its token is gone.
  if (!(await isPasswordOf(db, userId, typed))) {
    throw new HttpError(403, 'wrong_password', 'The current password is wrong.')
  }
}

/** Lets a device whose token is gone tell a deleted account from a changed password. Ids are random. */
export const accountStatusRoutes: Routes = async (app, { db }) => {
  app.get(
    '/accounts/:id',
    { schema: { params: z.object({ id: idField }), response: { 200: accountStatusSchema } } },
    async ({ params }, reply) => {
      reply.header('cache-control', 'no-store')
      return {
        exists: await isOpenAccount(db, params.id),
        wasDeleted: await wasDeleted(db, params.id),
      }
    },
  )
}

export const accountRoutes: Routes = async (app, { db }) => {
  const eraseSoon = runWhileServing(app, {
    name: 'erasing closed accounts',
    pauseMs: DAY_MS,
    run: () => eraseClosedAccounts(db),
  })
  app.addHook('onRequest', requireUser(db))

  app.post(
    '/account/password',
    { schema: { body: passwordChangeSchema, response: { 204: z.null() } } },
    async (request, reply) => {
      const { userId, body } = request
      await requirePassword(db, userId, body.currentPassword)
      const hashed = await hashPassword(body.newPassword)
      await db.transaction().execute(async transaction => {
        await storePassword(transaction, userId, hashed)
        await revokeOtherTokens(transaction, request)
      })
      return reply.status(204).send(null)
    },
  )

  app.get(
    '/account/data',
    { schema: { response: { 200: accountDataSchema } } },
    async ({ userId }, reply) =>
      sendJsonText(reply, Readable.from(accountData(db, userId), { objectMode: false })),
  )

  app.delete(
    '/account',
    { schema: { body: accountDeletionSchema, response: { 204: z.null() } } },
    async ({ userId, body }, reply) => {
      await requirePassword(db, userId, body.password)
      await closeAccount(db, userId)
      eraseSoon()
      return reply.status(204).send(null)
    },
  )
}
