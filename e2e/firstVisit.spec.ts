import { once } from 'node:events'
import { createServer, request as forward } from 'node:http'
import { GLYPHS, ICON_FONT } from '@/constants/glyphs'
import { fonts } from '@/constants/theme'
import { button, goOffline } from './support/app'
import { expect, test as base } from './support/fixtures'

const test = base.extend({
  /** Stands before the server, lists what is `asked`, and answers itself where `intercepts` says. */
  gateway: async ({ server }, provide) => {
    const gateway = { asked: [], intercepts: _url => false }
    const listener = createServer((request, response) => {
      const { url, method, headers } = request
      gateway.asked.push(url)
      if (gateway.intercepts(url)) {
        return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Hotel Wi-Fi</h1>')
      }
      const onward = forward(server.url + url, { method, headers }, reply =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      )
      request.pipe(onward).on('error', () => response.destroy())
    })
    await once(listener.listen(0, '127.0.0.1'), 'listening')
    gateway.url = `http://127.0.0.1:${listener.address().port}`
    await provide(gateway)
    listener.close().closeAllConnections()
  },
  baseURL: ({ gateway }, provide) => provide(gateway.url),
})

test.use({ storesAppAtOnce: true })

test('the logo shows before the script arrives, and sign-in before the fonts', async ({ page }) => {
  const held = []
  await page.route(/entry-.*\.js$/, route => held.push(route))
  await page.route(/\.woff2$/, () => {})
  await page.goto('/', { waitUntil: 'commit' })
  const logo = page.getByRole('progressbar', { name: 'Beekeeping Log' })
  await expect(logo).toBeVisible()
  await expect.poll(() => held.length).toBe(1)
  await held[0].continue()
  await expect(button(page, 'Sign in')).toBeVisible()
  await expect(logo).toBeHidden()
})

test('the offline copy fetches no script, font or image that the page has fetched', async ({
  page,
  gateway,
}) => {
  await page.goto('/')
  await goOffline(page)
  const files = gateway.asked.filter(url => /^\/(_expo|assets)\//.test(url))
  expect(files).toContainEqual(expect.stringContaining('/entry-'))
  expect(files).toEqual([...new Set(files)])
})

for (const [name, file] of [
  ['the page', /^\/index\.html/],
  ['a language', /\/el-.*\.js/],
]) {
  test(`a proxy’s own page is never stored as ${name}`, async ({ page, gateway }) => {
    gateway.intercepts = url => file.test(url)
    await page.goto('/')
    await expect.poll(() => gateway.asked.some(gateway.intercepts)).toBe(true)
    const isStoring = async () => !!(await navigator.serviceWorker.getRegistration())?.installing
    await expect.poll(() => page.evaluate(isStoring)).toBe(false)
    const isStored = await page.evaluate(async () => {
      for (const key of await caches.keys()) {
        for (const reply of await (await caches.open(key)).matchAll()) {
          if ((await reply.text()).includes('Hotel Wi-Fi')) return true
        }
      }
      return false
    })
    expect(isStored).toBe(false)

    gateway.intercepts = () => false
    await page.context().setOffline(true)
    await page.context().setOffline(false)
    await goOffline(page)
    await page.reload()
    await expect(button(page, 'Sign in')).toBeVisible()
  })
}

test('offline, the app’s own fonts draw every alphabet and every icon', async ({ page }) => {
  await page.goto('/')
  await goOffline(page)
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('DOM.enable')
  await devTools.send('CSS.enable')
  const samples = [
    ...Object.values(fonts).map(family => [family, 'Κυψέλη ΐΰ Вулик ґєїі İıŞşĞğ ȘșȚțĂă Łłżœß €']),
    [ICON_FONT, String.fromCodePoint(...Object.values(GLYPHS))],
  ]
  for (const sample of samples) {
    await page.evaluate(async ([family, text]) => {
      await document.fonts.load(`16px ${family}`, text)
      document.body.innerHTML = `<p style="font-family: ${family}">${text}</p>`
      return document.body.offsetHeight
    }, sample)
    const { root } = await devTools.send('DOM.getDocument')
    const node = await devTools.send('DOM.querySelector', { nodeId: root.nodeId, selector: 'p' })
    const drawn = await devTools.send('CSS.getPlatformFontsForNode', node)
    expect(new Set(drawn.fonts.map(font => font.isCustomFont))).toEqual(new Set([true]))
  }
})
