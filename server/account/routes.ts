import { Readable } from 'node:stream'
import { z } from 'zod'
import { accountDataSchema, passwordChangeSchema } from '@/domain/account/account'
import { hashPassword, isPasswordOf, storePassword } from '../auth/passwords'
import { requireUser, revokeOtherTokens } from '../auth/tokens'
import { DAY_MS, runWhileServing } from '../chores'
import type { Routes } from '../context'
import { HttpError } from '../errors'
import { sendJsonText } from '../web/sendJsonText'
import { accountData } from './accountData'
import { closeAccount, eraseClosedAccounts } from './deletion'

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
      // Not 401, which would tell the app that its token is gone.
      if (!(await isPasswordOf(db, userId, body.currentPassword))) {
        throw new HttpError(403, 'wrong_password', 'The current password is wrong.')
      }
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

  app.delete('/account', { schema: { response: { 204: z.null() } } }, async ({ userId }, reply) => {
    await closeAccount(db, userId)
    eraseSoon()
    return reply.status(204).send(null)
  })
}
