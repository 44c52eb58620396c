import { test as base, expect } from '@playwright/test'
import { createAccount } from '@test/support/account'
import { resetPhone } from '@test/support/nativeReminders'
import { startTestServer } from '@test/support/server'
import { Phone } from './phone'

export { expect }

export const test = base.extend({
  /** The server's settings. */
  settings: [{}, { option: true }],

  server: async ({ settings }, provide) => {
    const server = await startTestServer(settings)
    await provide(server)
    // A killed app never closes its connections.
    server.app.server.closeAllConnections()
    await server.stop()
  },

  /** Gives one more phone, with the app installed. Any fault on one fails the test. */
  newPhone: async ({ server }, provide, { project }) => {
    const phones = []
    resetPhone()
    await provide(() => phones[phones.push(new Phone(project.name, server.url)) - 1])
    phones.forEach(phone => phone.kill())
    const faults = phones.flatMap(phone => phone.allFaults())
    if (faults.length > 0) throw new Error(faults.slice(0, 3).join('\n\n'))
  },

  phone: ({ newPhone }, provide) => provide(newPhone()),

  /** Makes an account that holds these records, and signs the phone in to it. */
  keeper: ({ phone, server }, provide) =>
    provide(async records => {
      const account = await createAccount(server.url, records)
      await phone.signIn(account)
      return account
    }),
})
