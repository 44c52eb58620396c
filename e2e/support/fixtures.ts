import { test as base, expect } from '@playwright/test'
import { createAccount } from '@test/support/account'
import { startBuiltServer } from '@test/support/builtServer'
import { signIn } from './app'
import { putOffOfflineCopy } from './offlineCopy'

export { expect }

async function withServer(settings, provide) {
  const server = await startBuiltServer(settings)
  await provide(server)
  await server.stop()
}

export const test = base.extend({
  /**
   * `test.use({ settings: { NAME: 'value' } })` gives each test a new server with these settings.
   * A test that restarts the server or alters its database needs one too, and passes `{}`.
   */
  settings: [undefined, { option: true }],

  // A start costs over a second, so a worker's other tests share one. Each needs its own email.
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  sharedServer: [({}, provide) => withServer({}, provide), { scope: 'worker' }],

  server: ({ settings, sharedServer: { url } }, provide) =>
    settings ? withServer(settings, provide) : provide({ url }),

  baseURL: ({ server }, provide) => provide(server.url),

  /** Whether the app stores its offline copy as it starts, or only in `goOffline`. */
  storesAppAtOnce: [false, { option: true }],

  context: async ({ context, storesAppAtOnce }, provide) => {
    if (!storesAppAtOnce) await putOffOfflineCopy(context)
    await provide(context)
  },

  page: async ({ page }, provide) => {
    const crashes = []
    page.on('pageerror', error => crashes.push(error.stack))
    await provide(page)
    expect(crashes).toEqual([])
  },

  /** Makes an account that holds these records, and signs the page in to it. */
  keeper: ({ page, server }, provide) =>
    provide(async records => {
      const account = await createAccount(server.url, records)
      await signIn(page, account)
      return account
    }),

  /** Gives a page in a browser profile of its own, signed in to the account. */
  secondDevice: async ({ browser, server }, provide) => {
    const context = await browser.newContext({ baseURL: server.url })
    await putOffOfflineCopy(context)
    await provide(async account => {
      const page = await context.newPage()
      await signIn(page, account)
      return page
    })
    await context.close()
  },
})
