import { signedInSchema, signInSchema, signUpSchema, type SignedIn } from '@/domain/account'
import type { Routes } from '../context'
import { entitlementOf } from '../plans/entitlement'
import { issueToken, requireUser, revokePresentedToken } from './tokens'
import { checkCredentials, createUser } from './users'

export const authRoutes: Routes = async (app, { db }) => {
  async function welcome(id: string, email: string): Promise<SignedIn> {
    return {
      token: await issueToken(db, id),
      user: { id, email, ...(await entitlementOf(db, id)) },
    }
  }

  app.post(
    '/auth/sign-up',
    { schema: { body: signUpSchema, response: { 200: signedInSchema } } },
    async ({ body }) => welcome(await createUser(db, body), body.email),
  )

  app.post(
    '/auth/sign-in',
    { schema: { body: signInSchema, response: { 200: signedInSchema } } },
    async ({ body }) => welcome(await checkCredentials(db, body), body.email),
  )

  app.post('/auth/sign-out', { onRequest: requireUser(db) }, async (request, reply) => {
    await revokePresentedToken(db, request)
    return reply.status(204).send()
  })
}
