import { z } from 'zod'
import {
  codeDeliverySchema,
  codeRequestSchema,
  passwordResetSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  type CodeDelivery,
  type SignedIn,
} from '@/domain/account/account'
import type { Routes } from '../context'
import { HttpError } from '../errors'
import { pickLanguage } from '@/locales/languages'
import { keeperLanguage, languageOf } from '../language'
import { entitlementOf } from '../plans/entitlement'
import { countAttempt, limitByAddress } from './attempts'
import { issueResetCode, resetPassword } from './resetCodes'
import { openResetMail } from './resetMail'
import { issueToken, requireUser, revokePresentedToken } from './tokens'
import { checkCredentials, createUser, findUserId } from './users'

export const authRoutes: Routes = async (app, { db, config, environment }) => {
  const sendCode = openResetMail(environment)
  await limitByAddress(app)

  async function welcome(id: string, email: string): Promise<SignedIn> {
    return {
      token: await issueToken(db, id),
      user: { id, email, ...(await entitlementOf(db, id)) },
    }
  }

  app.post(
    '/auth/sign-up',
    { schema: { body: signUpSchema, response: { 200: signedInSchema } } },
    async ({ body }) => {
      if (config.SIGN_UP === 'closed') {
        throw new HttpError(403, 'sign_up_closed', 'This server takes no new accounts.')
      }
      return welcome(await createUser(db, body), body.email)
    },
  )

  app.post(
    '/auth/sign-in',
    { schema: { body: signInSchema, response: { 200: signedInSchema } } },
    async ({ body }) => welcome(await checkCredentials(db, body), body.email),
  )

  app.post(
    '/auth/sign-out',
    {
      onRequest: requireUser(db),
      config: { rateLimit: false },
      schema: { response: { 204: z.null() } },
    },
    async (request, reply) => {
      await revokePresentedToken(db, request)
      return reply.status(204).send(null)
    },
  )

  app.post(
    '/auth/reset-code',
    { schema: { body: codeRequestSchema, response: { 200: codeDeliverySchema } } },
    async (request): Promise<CodeDelivery> => {
      const { body, log } = request
      if (!sendCode) return { delivery: 'operator' }
      const userId = await findUserId(db, body.email)
      if (userId) {
        await countAttempt(db, userId, 'mail')
        const chosen = body.language
          ? pickLanguage([body.language])
          : await keeperLanguage(db, userId)
        const { texts } = await languageOf(request, chosen)
        await issueResetCode(db, userId, code =>
          sendCode(body.email, code, texts).catch((err: unknown) => {
            log.error({ err }, 'the reset code could not be mailed')
            throw new HttpError(503, 'mail_failed', 'The mail could not be sent.')
          }),
        )
      }
      return { delivery: 'email' }
    },
  )

  app.post(
    '/auth/reset-password',
    { schema: { body: passwordResetSchema, response: { 200: signedInSchema } } },
    async ({ body }) => welcome(await resetPassword(db, body), body.email),
  )
}
