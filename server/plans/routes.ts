import { entitlementSchema } from '@/domain/account/account'
import {
  billingOptionsSchema,
  localPurchaseSchema,
  storeField,
  storePurchaseSchema,
  verdictSchema,
} from '@/domain/billing/wire'
import { requireUser } from '../auth/tokens'
import { runWhileServing } from '../chores'
import type { Routes } from '../context'
import { HttpError } from '../errors'
import { claimPurchase } from './claims'
import { entitlementOf } from './entitlement'
import { allowsLocalBilling, endLocalGrant, grantLocally } from './localBilling'
import { recheckDuePurchases } from './renewals'
import { readBillingSettings } from './settings'
import { openStores } from './stores/openStores'

const RECHECK_EVERY_MS = 60_000

const unavailable = (): HttpError =>
  new HttpError(403, 'billing_unavailable', 'This server does not accept that way to buy.')

export const planRoutes: Routes = async (app, { db, config, environment }) => {
  const settings = readBillingSettings(environment)
  const stores = await openStores(settings)
  const storeNames = storeField.options.filter(store => stores[store])
  const response = { 200: entitlementSchema }
  const logFailure = (err: unknown): void => app.log.warn({ err }, 'the store check failed')

  if (storeNames.length > 0) {
    runWhileServing(app, {
      name: 'rechecking purchases',
      pauseMs: RECHECK_EVERY_MS,
      run: stopping => recheckDuePurchases(db, stores, logFailure, stopping),
    })
  }

  app.addHook('onRequest', requireUser(db))

  app.get('/billing/plan', { schema: { response } }, ({ userId }) => entitlementOf(db, userId))

  app.get(
    '/billing/options',
    { schema: { response: { 200: billingOptionsSchema } } },
    async ({ headers }) => ({
      local: allowsLocalBilling(config, settings, headers),
      stores: storeNames,
    }),
  )

  app.post(
    '/billing/purchases',
    { schema: { body: storePurchaseSchema, response: { 200: verdictSchema } } },
    async ({ userId, body: { store, reference, productId } }) => {
      const ask = stores[store]
      if (!ask) throw unavailable()
      const finding = await ask(reference, productId).catch((error: unknown) => {
        logFailure(error)
        throw new HttpError(502, 'store_unreachable', 'The store did not answer.')
      })
      if (!finding) throw new HttpError(422, 'purchase_unknown', 'The store has no such purchase.')
      return { state: await claimPurchase(db, userId, store, finding) }
    },
  )

  app.post(
    '/billing/local',
    { schema: { body: localPurchaseSchema, response } },
    async ({ userId, body, headers }) => {
      if (!allowsLocalBilling(config, settings, headers)) throw unavailable()
      await grantLocally(db, userId, body.productId)
      return entitlementOf(db, userId)
    },
  )

  app.delete('/billing/local', { schema: { response } }, async ({ userId }) => {
    await endLocalGrant(db, userId)
    return entitlementOf(db, userId)
  })
}
