import { createAccount } from '@test/support/account'
import { aSettings, daysAgo, record } from '@test/support/records'
import { demoRecords } from '@/domain/demo/demoRecords'
import { wordsIn } from './languages'

/** A Pro account with a record of every kind that has a screen. */
export async function fullAccount(server, locale = 'en') {
  const t = wordsIn(locale)
  const settings = aSettings({ locale })
  const words = (word, values) => t(`demo.sample.${word}`, values)
  const records = demoRecords(daysAgo(0).slice(0, 10), settings.data, words).filter(
    ({ type }) => type !== 'batchNumber',
  )
  const { id: inspectionId, data } = records.find(({ type }) => type === 'inspection')
  records.push(record('photo', { hiveId: data.hiveId, inspectionId, width: 800, height: 600 }))
  const account = await createAccount(server.url, [settings, ...records])
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  return { account, records }
}
