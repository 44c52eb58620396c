import { generateKeyPairSync } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import Fastify from 'fastify'
import { jwtVerify, SignJWT } from 'jose'

const APP_ID = 'org.example.bees'

const pem = key => key.export({ type: 'pkcs8', format: 'pem' })

/**
 * The few calls we make of Apple's and Google's server APIs, in their documented shapes. Tests
 * put purchases in the maps. Both reject a caller whose token is not signed with the right key.
 */
export async function startStoreDoubles() {
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const stores = {
    apple: new Map(),
    sandbox: new Map(),
    google: new Map(),
    down: false,
    unreleased: false,
  }
  const sign = claims =>
    new SignJWT(claims).setProtectedHeader({ alg: 'ES256' }).sign(appleKey.privateKey)

  const app = Fastify()
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
  )
  app.addHook('onRequest', async (_, reply) => (stores.down ? reply.status(503).send() : undefined))

  app.get('/:place/inApps/v1/:resource/:id', async ({ headers, params }, reply) => {
    const token = await jwtVerify(headers.authorization.slice(7), appleKey.publicKey, {
      audience: 'appstoreconnect-v1',
      issuer: 'issuer',
      typ: 'JWT',
      maxTokenAge: '1h',
    }).catch(() => null)
    if (token?.payload.bid !== APP_ID || token.protectedHeader.kid !== 'KEY') {
      return reply.status(401).send()
    }
    if (stores.unreleased && params.place === 'apple') return reply.status(401).send()
    const purchase = stores[params.place].get(params.id)
    if (!purchase) return reply.status(404).send({ errorCode: 4040010 })
    const { status = 1, gracePeriodExpiresDate, ...fields } = purchase
    const transaction = { originalTransactionId: params.id, bundleId: APP_ID, ...fields }
    const signedTransactionInfo = await sign(transaction)
    if (params.resource === 'transactions') return { signedTransactionInfo }
    const signedRenewalInfo = await sign({ gracePeriodExpiresDate })
    return { data: [{ lastTransactions: [{ status, signedTransactionInfo, signedRenewalInfo }] }] }
  })

  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, googleKey.publicKey, {
      audience: `${url}/token`,
      issuer: 'billing@example.org',
      maxTokenAge: '1h',
    })
    const valid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
    return valid ? { access_token: 'granted', expires_in: 3599 } : reply.status(400).send()
  })

  for (const [resource, field] of [
    ['products/lifetime', 'purchaseState'],
    ['subscriptionsv2', 'subscriptionState'],
  ]) {
    const route = `/androidpublisher/v3/applications/${APP_ID}/purchases/${resource}/tokens/:token`
    app.get(route, async ({ headers, params }, reply) => {
      if (headers.authorization !== 'Bearer granted') return reply.status(401).send()
      const purchase = stores.google.get(params.token) ?? {}
      return field in purchase ? purchase : reply.status(400).send({ error: { code: 400 } })
    })
  }

  const url = await app.listen({ port: 0, host: '127.0.0.1' })
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-keys-'))
  const environment = {
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY_FILE: path.join(folder, 'apple.p8'),
    APPLE_API_URL: `${url}/apple`,
    GOOGLE_PACKAGE_NAME: APP_ID,
    GOOGLE_KEY_FILE: path.join(folder, 'google.json'),
    GOOGLE_API_URL: url,
  }
  writeFileSync(environment.APPLE_KEY_FILE, pem(appleKey.privateKey))
  writeFileSync(
    environment.GOOGLE_KEY_FILE,
    JSON.stringify({
      client_email: 'billing@example.org',
      private_key: pem(googleKey.privateKey),
      token_uri: `${url}/token`,
    }),
  )
  async function stop() {
    await app.close()
    rmSync(folder, { recursive: true })
  }
  return { stores, environment, sandboxUrl: `${url}/sandbox`, stop }
}
