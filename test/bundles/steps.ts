import { expect } from './fixtures'

export async function openQuickLog(phone, hive) {
  phone.open(`/quick-log/${hive.id}`)
  await phone.tap('Yes', 'Queen seen')
  await phone.tap(/^4/, 'Temperament')
  await phone.tap(/^3/, 'Strength')
}

export async function saveQuickLog(phone, hive, { photo = false } = {}) {
  await openQuickLog(phone, hive)
  if (photo) {
    await phone.tap('Photo')
    await phone.see('Photo, added')
  }
  await phone.tap('Save')
  await phone.see(/Saved locally/)
}

export const onServer = (account, type) =>
  expect.poll(() => account.pull(type), { intervals: [100] })
