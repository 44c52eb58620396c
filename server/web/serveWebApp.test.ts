import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { brotliCompressSync } from 'node:zlib'
import { readConfig } from '../config'
import { createApp } from './createApp'
import { serveWebApp } from './serveWebApp'

const SCRIPT = `entry-${'a'.repeat(32)}.js`

let root, app, url
beforeAll(async () => {
  root = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-web-'))
  writeFileSync(path.join(root, 'index.html'), 'The page')
  writeFileSync(path.join(root, SCRIPT), 'start()')
  writeFileSync(path.join(root, `${SCRIPT}.br`), brotliCompressSync('start()'))
  app = await createApp(readConfig({}))
  await serveWebApp(app, root)
  url = await app.listen({ port: 0, host: '127.0.0.1' })
})
afterAll(async () => {
  await app.close()
  rmSync(root, { recursive: true })
})

test('a hashed file may be cached for good, apart for each encoding', async () => {
  const { headers } = await fetch(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } })
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'max-age=31536000, immutable',
    vary: 'accept-encoding',
  })
})

test('a screen’s address gives the page, which is always revalidated, and a missing file 404', async () => {
  const page = await fetch(`${url}/hive/1`, { headers: { accept: 'text/html' } })
  expect([await page.text(), page.headers.get('cache-control')]).toEqual(['The page', 'no-cache'])
  expect((await fetch(`${url}/missing.js`)).status).toBe(404)
})
