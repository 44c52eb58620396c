import { entitlementSchema } from '@/domain/account'
import { localPurchaseSchema } from '@/domain/billing/wire'
import { requireUser } from '../auth/tokens'
import type { Routes } from '../context'
import { Refusal } from '../errors'
import { entitlementOf } from './entitlement'
import { allowsLocalBilling, endLocalGrant, grantLocally } from './localBilling'
import { readBillingSettings } from './settings'

export const planRoutes: Routes = async (app, { db, config, environment }) => {
  const settings = readBillingSettings(environment)
  const response = { 200: entitlementSchema }
  app.addHook('onRequest', requireUser(db))

  app.post(
    '/billing/local',
    { schema: { body: localPurchaseSchema, response } },
    async ({ userId, body, headers }) => {
      if (!allowsLocalBilling(config, settings, headers)) {
        throw new Refusal(403, 'billing_unavailable', 'Local billing is off on this server.')
      }
      await grantLocally(db, userId, body.productId)
      return entitlementOf(db, userId)
    },
  )

  app.delete('/billing/local', { schema: { response } }, async ({ userId }) => {
    await endLocalGrant(db, userId)
    return entitlementOf(db, userId)
  })
}
