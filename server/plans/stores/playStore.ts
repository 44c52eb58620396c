import { importPKCS8, SignJWT } from 'jose'
import { z } from 'zod'
import { productIdField } from '@/domain/billing/wire'
import { readKeyFile, storeAddress, type BillingSettings } from '../settings'
import { askStore, callStore, type Finding, type StoreClient } from './storeClient'

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer'

const keyFileSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: storeAddress,
})

const tokenReply = z.object({ access_token: z.string(), expires_in: z.number() })

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() })

const productReply = buyerSchema.extend({
  purchaseState: z.number(),
  productId: z.string().optional(),
})

const subscriptionReply = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime().optional() })),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: buyerSchema.optional(),
})

const PURCHASED = 0
const PENDING = 2
// A cancelled subscription runs to the end of what was paid for.
const RUNNING = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']

function readProduct(reference: string, reply: unknown): Finding | null {
  const { purchaseState, productId = 'lifetime', ...buyer } = productReply.parse(reply)
  if (productId !== 'lifetime') return null
  return {
    reference,
    product: productId,
    buyerId: buyer.obfuscatedExternalAccountId,
    pending: purchaseState === PENDING,
    endsAt: purchaseState === PURCHASED ? null : 0,
  }
}

function readSubscription(reference: string, reply: unknown): Finding | null {
  const subscription = subscriptionReply.parse(reply)
  const state = subscription.subscriptionState.replace('SUBSCRIPTION_STATE_', '')
  const [item] = subscription.lineItems
  const product = productIdField.exclude(['lifetime']).safeParse(item?.productId).data
  if (!product) return null
  const expiry = item?.expiryTime ? Date.parse(item.expiryTime) : 0
  const running = RUNNING.includes(state)
  return {
    reference,
    product,
    buyerId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    pending: state === 'PENDING',
    endsAt: running ? expiry : Math.min(expiry, Date.now()),
    replaces: running ? subscription.linkedPurchaseToken : undefined,
  }
}

/** The Google Play Developer API, as a service account. Undefined without credentials. */
export async function openPlayStore(settings: BillingSettings): Promise<StoreClient | undefined> {
  if (!settings.GOOGLE_KEY_FILE) return undefined
  const account = await readKeyFile(settings.GOOGLE_KEY_FILE, async text => {
    const file = keyFileSchema.parse(JSON.parse(text))
    return { ...file, key: await importPKCS8(file.private_key, 'RS256') }
  })
  let access = { token: '', until: 0 }

  async function accessToken(): Promise<string> {
    if (access.until > Date.now()) return access.token
    const claims = { iss: account.client_email, aud: account.token_uri, scope: SCOPE }
    const assertion = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(account.key)
    const body = new URLSearchParams({ grant_type: GRANT, assertion })
    const granted = await callStore(account.token_uri, { method: 'POST', body })
    if (!granted) throw new Error('Google rejected GOOGLE_KEY_FILE')
    const reply = tokenReply.parse(granted)
    access = { token: reply.access_token, until: Date.now() + (reply.expires_in - 60) * 1000 }
    return access.token
  }

  return async (reference, product) => {
    const once = product === 'lifetime'
    const kind = once ? `products/${product}` : 'subscriptionsv2'
    const app = `/androidpublisher/v3/applications/${settings.GOOGLE_PACKAGE_NAME}`
    const url = `${app}/purchases/${kind}/tokens/${reference}`
    const reply = await askStore(settings.GOOGLE_API_URL, url, await accessToken())
    return reply === null ? null : (once ? readProduct : readSubscription)(reference, reply)
  }
}
