import { createAccount } from '@test/support/account'
import { button, field, signIn } from './app'

export async function signInAsPro(page, server, records) {
  const account = await createAccount(server.url, records)
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  await signIn(page, account)
  return account
}

export const dayField = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true })

export async function fill(page, texts) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text)
}

export async function confirmDelete(page) {
  await button(page, 'Delete').click()
  await button(page.getByRole('dialog'), 'Delete').click()
}
