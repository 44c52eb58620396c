import { decodeJwt, importPKCS8, SignJWT } from 'jose'
import { z } from 'zod'
import { productIdField } from '@/domain/billing/wire'
import { readKeyFile, type BillingSettings } from '../settings'
import { askStore, KeyRejected, type Finding, type StoreClient } from './storeClient'

// These come straight from Apple over TLS, never from a phone, so their chain is not checked.
const signed = z.string().transform((text): unknown => decodeJwt(text))

const transactionField = signed.pipe(
  z.object({
    originalTransactionId: z.string(),
    bundleId: z.string(),
    productId: z.string(),
    appAccountToken: z.string().optional(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
  }),
)

const transactionReply = z.object({ signedTransactionInfo: transactionField })

const latestSchema = transactionReply.extend({
  status: z.number(),
  signedRenewalInfo: signed.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
})

const statusReply = z.object({
  data: z.array(z.object({ lastTransactions: z.array(latestSchema) })),
})

const ACTIVE = 1
const IN_GRACE_PERIOD = 4

function endOfSubscription(latest: z.infer<typeof latestSchema>): number {
  const { expiresDate = 0, revocationDate } = latest.signedTransactionInfo
  if (latest.status === ACTIVE) return expiresDate
  if (latest.status === IN_GRACE_PERIOD) {
    return latest.signedRenewalInfo.gracePeriodExpiresDate ?? expiresDate
  }
  return Math.min(revocationDate ?? expiresDate, Date.now())
}

function toFinding(
  transaction: z.infer<typeof transactionField>,
  endsAt: number | null,
): Finding | null {
  const product = productIdField.safeParse(transaction.productId).data
  if (!product) return null
  const buyerId = transaction.appAccountToken?.toLowerCase()
  return { reference: transaction.originalTransactionId, product, buyerId, endsAt }
}

/** The App Store Server API. Undefined without credentials. */
export async function openAppStore(settings: BillingSettings): Promise<StoreClient | undefined> {
  const { APPLE_BUNDLE_ID: bid, APPLE_ISSUER_ID: iss, APPLE_KEY_ID: kid } = settings
  if (!settings.APPLE_KEY_FILE) return undefined
  const key = await readKeyFile(settings.APPLE_KEY_FILE, pem => importPKCS8(pem, 'ES256'))

  async function find(server: string, id: string): Promise<Finding | null> {
    const token = await new SignJWT({ iss, bid, aud: 'appstoreconnect-v1' })
      .setProtectedHeader({ alg: 'ES256', kid, typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key)
    const reply = await askStore(server, `/inApps/v1/transactions/${id}`, token)
    const bought = transactionReply.nullable().parse(reply)?.signedTransactionInfo
    if (!bought || bought.bundleId !== bid) return null
    if (bought.productId === 'lifetime') return toFinding(bought, bought.revocationDate ?? null)

    // A transaction covers one period. The subscription's newest says where it stands.
    const statuses = await askStore(server, `/inApps/v1/subscriptions/${id}`, token)
    const latest = statusReply
      .nullable()
      .parse(statuses)
      ?.data.flatMap(group => group.lastTransactions)
      .find(
        item => item.signedTransactionInfo.originalTransactionId === bought.originalTransactionId,
      )
    return latest ? toFinding(latest.signedTransactionInfo, endOfSubscription(latest)) : null
  }

  const findInSandbox = async (id: string): Promise<Finding | null> =>
    settings.APPLE_SANDBOX_URL ? find(settings.APPLE_SANDBOX_URL, id) : null

  return id =>
    find(settings.APPLE_API_URL, id).then(
      found => found ?? findInSandbox(id),
      async (error: unknown) => {
        // Until the app is released, production answers 401 and App Review buys in the sandbox.
        const found = error instanceof KeyRejected && (await findInSandbox(id))
        // A 401 says nothing about a real purchase, which must not pass for unknown.
        if (!found) throw error
        return found
      },
    )
}
