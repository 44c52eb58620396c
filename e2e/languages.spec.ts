import { LANGUAGES } from '@/locales/languages'
import { button, field, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { fullAccount } from './support/fullAccount'
import { wordsIn } from './support/languages'
import { addressOf, routesIn } from './support/screens'
import { createTextAudit } from './support/textAudit'

/** The buttons that show more of a screen: a sheet, or a form's errors. */
const OPENERS = {
  '/apiary/[apiaryId]': 'apiary.menu',
  '/apiary/[apiaryId]/edit': 'apiaryDetail.delete',
  '/apiary/[apiaryId]/move': 'common.save',
  '/hive/[hiveId]': 'score.about',
  '/hive/[hiveId]/edit': 'tags.print',
  '/hive/[hiveId]/treatment/new': 'common.save',
  '/settings': 'account.delete',
}

/** As the browser's Back button would, since a reload takes ten times as long. */
const goTo = (page, address) =>
  page.evaluate(url => {
    history.pushState(null, '', url)
    dispatchEvent(new PopStateEvent('popstate'))
  }, address)

for (const language of Object.keys(LANGUAGES)) {
  test.describe(() => {
    test.use({ locale: language })

    test(`every screen is translated and fits a small phone: ${language}`, async ({
      page,
      server,
    }) => {
      const t = wordsIn(language)
      const audit = createTextAudit(language)
      const { account, records } = await fullAccount(server, language)
      let last = ''
      async function check(name) {
        let now
        async function faults() {
          const { texts, faults } = await audit(page)
          now = texts.join()
          if (texts.includes(t('missing.title'))) return ['not found']
          return texts.length === 0 || now === last ? ['not opened'] : faults
        }
        await expect.poll(faults, { message: name, intervals: [25, 50, 100] }).toEqual([])
        last = now
        await screenshot(page, `${language}${name.replace(/\W+/g, '-')}`)
      }

      for (const route of routesIn('(auth)')) {
        await page.goto(route)
        await check(route)
      }
      await page.goto('/')
      await field(page, t('auth.email')).fill(account.email)
      await field(page, t('auth.password')).fill(account.password)
      await button(page, t('auth.signIn')).click()
      await page.getByRole('tablist').waitFor()
      await goTo(page, '/sync-status')
      await shown(page, t('sync.lastSynced', { moment: '' })).waitFor()

      for (const route of routesIn('(app)')) {
        await goTo(page, addressOf(route, records))
        await check(route)
        if (!OPENERS[route]) continue
        await button(page, t(OPENERS[route])).click()
        await page.getByRole('dialog').or(page.getByRole('alert')).first().waitFor()
        await check(`${route} opened`)
      }
    })
  })
}
