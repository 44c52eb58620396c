import { createAccount, PASSWORD } from '@test/support/account'
import { callerOf, errorReply } from '@test/support/caller'
import { startMailServer } from '@test/support/mailServer'
import { aSettings } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import greekTexts from '@/locales/el.json'
import { issueResetCode } from './resetCodes'

const NEW_PASSWORD = 'fresh foundation'
const LONG_AGO = '2000-01-01T00:00:00.000Z'
const statuses = replies => replies.map(({ status }) => status).sort()
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)))

let server, stranger
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: 'loopback' })
  stranger = callerOf(server.url)
})
afterAll(() => server.stop())

const signIn = (email, password) => stranger.post('/auth/sign-in', { email, password })
const reset = (email, code) =>
  stranger.post('/auth/reset-password', { email, code, newPassword: NEW_PASSWORD })

describe('signing in', () => {
  test('" Ann@Example.org " is the same account as ann@example.org', async () => {
    const created = await stranger.post('/auth/sign-up', {
      email: ' Ann@Example.org ',
      password: PASSWORD,
    })
    expect(created.body).toEqual({
      token: expect.any(String),
      user: {
        id: expect.any(String),
        email: 'ann@example.org',
        plan: 'free',
        proSource: null,
        proExpiresAt: null,
      },
    })
    expect((await signIn('ANN@example.org\n', PASSWORD)).body.user).toEqual(created.body.user)
    expect(
      await stranger.post('/auth/sign-up', { email: 'ann@example.org', password: NEW_PASSWORD }),
    ).toEqual(errorReply(409, 'email_taken'))
  })

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await createAccount(server.url)
    const wrong = await signIn(email, 'not the password')
    expect(wrong).toEqual(errorReply(401, 'wrong_credentials'))
    expect(await signIn('nobody@example.org', PASSWORD)).toEqual(wrong)
  })

  test('a password may hold anything, composed or decomposed', async () => {
    const password = 'r\u00e9ine \0 \ud83d 🐝'
    await stranger.post('/auth/sign-up', { email: 'zoe@example.org', password })
    expect((await signIn('zoe@example.org', password.normalize('NFD'))).status).toBe(200)
    expect((await signIn('zoe@example.org', 'r\u00e9ine ')).status).toBe(401)
  })

  test('of several sign-ups at once with one email, one wins', async () => {
    const replies = await times(4, () =>
      stranger.post('/auth/sign-up', { email: 'twin@example.org', password: PASSWORD }),
    )
    expect(statuses(replies)).toEqual([200, 409, 409, 409])
  })

  test('signing out revokes that token alone, and no token is stored as it is', async () => {
    const phone = await createAccount(server.url)
    const { token } = (await signIn(phone.email, PASSWORD)).body
    expect((await phone.call('POST', '/auth/sign-out')).status).toBe(204)
    expect(await phone.call('GET', '/sync')).toEqual(errorReply(401, 'signed_out'))
    expect((await callerOf(server.url, token).call('GET', '/sync')).status).toBe(200)
    expect(
      JSON.stringify(await server.db.selectFrom('tokens').selectAll().execute()),
    ).not.toContain(token)
  })
})

describe('rate limits', () => {
  const from = (url, address) => callerOf(url, undefined, { 'x-forwarded-for': address })
  const nobody = { email: 'nobody@example.org', password: PASSWORD }

  test('an account takes ten guesses in 15 minutes, from however many addresses', async () => {
    const account = await createAccount(server.url)
    const { email } = account
    const replies = await times(14, n =>
      from(server.url, `192.0.2.${n}`).post('/auth/sign-in', { email, password: 'a guess' }),
    )
    expect(statuses(replies)).toEqual([...Array(10).fill(401), ...Array(4).fill(429)])
    expect(await signIn(email, PASSWORD)).toEqual(errorReply(429, 'rate_limited'))
    expect((await account.call('GET', '/sync')).status).toBe(200)

    await server.db.updateTable('attempts').set({ expires_at: LONG_AGO }).execute()
    expect((await signIn(email, PASSWORD)).status).toBe(200)
  })

  test('the right password is never counted against the account', async () => {
    const { email } = await createAccount(server.url)
    for (let n = 0; n < 12; n++) expect((await signIn(email, PASSWORD)).status).toBe(200)
  })

  test('behind a trusted proxy each client has its own allowance, whatever it claims', async () => {
    await times(100, n =>
      from(server.url, `192.0.2.${n}, 198.51.100.1`).post('/auth/sign-in', nobody),
    )
    expect(await from(server.url, '198.51.100.1').post('/auth/sign-up', nobody)).toEqual(
      errorReply(429, 'rate_limited'),
    )
    expect((await from(server.url, '198.51.100.2').post('/auth/sign-in', nobody)).status).toBe(401)
  })

  test('by default no forwarded address is believed, and local programs are not limited', async () => {
    const plain = await startTestServer()
    const forwarded = await times(101, n =>
      from(plain.url, `192.0.2.${n}`).post('/auth/sign-in', nobody),
    )
    const local = await times(101, () => callerOf(plain.url).post('/auth/sign-in', nobody))
    await plain.stop()
    expect(statuses(forwarded).at(-1)).toBe(429)
    expect(statuses(local).at(-1)).toBe(401)
  })

  test('a proxy setting that would believe everyone is rejected', async () => {
    await expect(startTestServer({ TRUST_PROXY: 'true' })).rejects.toThrow(/TRUST_PROXY/)
  })
})

describe('a forgotten password', () => {
  test('a code works once, lifts a lock-out and signs every device out', async () => {
    const account = await createAccount(server.url)
    await times(11, () => signIn(account.email, 'a guess'))
    const code = await issueResetCode(server.db, account.userId)
    // Asking must not replace the code that the operator gave.
    expect((await stranger.post('/auth/reset-code', { email: account.email })).body).toEqual({
      delivery: 'operator',
    })

    const replies = await times(2, () => reset(account.email, ` ${code.replace(' ', '-')} `))
    expect(statuses(replies)).toEqual([200, 400])
    expect((await account.call('GET', '/sync')).status).toBe(401)
    expect((await signIn(account.email, PASSWORD)).status).toBe(401)
    expect((await signIn(account.email, NEW_PASSWORD)).body.user.id).toBe(account.userId)
  })

  test('a replaced code, an expired one and another account’s are rejected', async () => {
    const [ann, bob] = await times(2, () => createAccount(server.url))
    const replaced = await issueResetCode(server.db, ann.userId)
    const code = await issueResetCode(server.db, ann.userId)
    expect(await reset(ann.email, replaced)).toEqual(errorReply(400, 'wrong_code'))
    expect(await reset(bob.email, code)).toEqual(errorReply(400, 'wrong_code'))
    await server.db.updateTable('reset_codes').set({ expires_at: LONG_AGO }).execute()
    expect(await reset(ann.email, code)).toEqual(errorReply(400, 'wrong_code'))
  })

  test('a code cannot be guessed at more than ten times', async () => {
    const { email, userId } = await createAccount(server.url)
    const code = await issueResetCode(server.db, userId)
    await times(10, n => reset(email, String(n).repeat(10)))
    expect(await reset(email, code)).toEqual(errorReply(429, 'rate_limited'))
  })

  test('with SMTP the code is mailed in the keeper’s language, a failure is told, and an inbox cannot be flooded', async () => {
    const { mailbox, ...smtp } = await startMailServer()
    const mailing = await startTestServer({
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Bees <bees@example.org>',
      LOG_LEVEL: 'silent',
    })
    try {
      const { post } = callerOf(mailing.url)
      const { email } = await createAccount(mailing.url)
      const known = await post('/auth/reset-code', { email })
      expect(known.body).toEqual({ delivery: 'email' })
      expect(await post('/auth/reset-code', { email: 'nobody@example.org' })).toEqual(known)
      expect(mailbox.messages.map(({ to }) => to)).toEqual([email])

      const [, code] = / is (\d{5} \d{5})\./.exec(mailbox.messages[0].text)
      mailbox.rejecting = true
      expect(await post('/auth/reset-code', { email })).toEqual(errorReply(503, 'mail_failed'))
      mailbox.rejecting = false
      // The code that could not be sent has not cancelled the one before.
      expect(
        (await post('/auth/reset-password', { email, code, newPassword: NEW_PASSWORD })).status,
      ).toBe(200)

      const greek = await createAccount(mailing.url, [aSettings({ locale: 'el' })])
      await post('/auth/reset-code', { email: greek.email })
      const [, body] = mailbox.messages.at(-1).text.split('\n\n')
      const [opening] = greekTexts.resetMail.text.split('{{code}}')
      expect(Buffer.from(body, 'base64').toString()).toContain(opening)

      expect(statuses(await times(2, () => post('/auth/reset-code', { email })))).toEqual([
        200, 429,
      ])
    } finally {
      await mailing.stop()
      smtp.stop()
    }
  })
})
