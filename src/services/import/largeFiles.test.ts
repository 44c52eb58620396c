import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { entriesIn } from '@/domain/import/download'
import { finished } from '@/domain/lists/steps'
import { workbook } from '@test/support/workbook'
import { createHttp } from '../api/http'
import { openFile } from './openFile'
import { packDownload } from './packDownload'
import { unzipped, zipped } from './zip'

const noteOf = n => `Żółta <matka> & 🐝 ${n} ${'ab'.repeat(n % 90)}`.trim()
const sheetOf = count => [
  ['Date', 'Hive', 'Strength', 'Notes'],
  ...Array.from({ length: count }, (_, n) => ['2024-05-13', `H${n}`, String(n % 5), noteOf(n)]),
]

/** As Excel stores text: in one list for the whole workbook. */
function withSharedStrings(file) {
  const strings = []
  const shared = (_, text) => `t="s"><v>${strings.push(`<si>${text}</si>`) - 1}</v>`
  const parts = Object.entries(unzipSync(file)).map(([path, bytes]) => [
    path,
    strToU8(strFromU8(bytes).replace(/t="inlineStr"><is>(.*?)<\/is>/g, shared)),
  ])
  const list = strToU8(`<sst>${strings.join('')}</sst>`)
  return zipSync({ ...Object.fromEntries(parts), 'xl/sharedStrings.xml': list })
}

test.each([
  ['in its cells', file => file],
  ['in a shared list', withSharedStrings],
])('a workbook with its text %s loses nothing between the pieces', async (_, stored) => {
  const [spring, autumn] = [sheetOf(3000), sheetOf(1200)]
  const shares = []
  const file = stored(workbook({ Spring: spring, Autumn: autumn }))
  const { options } = await openFile(file, undefined, share => shares.push(share))
  expect(options.slice(1).map(({ table }) => table.rows.map(({ cells }) => cells))).toEqual([
    spring.slice(1),
    autumn.slice(1),
  ])
  expect(shares).toEqual(shares.toSorted((a, b) => a - b))
})

test('a workbook whose XML breaks off is unreadable, not shorter', async () => {
  const parts = unzipSync(workbook({ Log: sheetOf(1000) }))
  const path = 'xl/worksheets/sheet0.xml'
  const cut = strToU8(strFromU8(parts[path]).replace(/<row r="900".*/, '<row r="9'))
  await expect(openFile(zipSync({ ...parts, [path]: cut }))).rejects.toMatchObject({
    reason: 'unreadable',
  })
})

test('text of any length, and bytes that look like the end of a file, come back whole', () => {
  const text = `a${'🐝'.repeat(150_000)}`
  const photo = strToU8(`start PK\x07\x08 PK\x03\x04 PK\x01\x02 ${'end'.repeat(20_000)}`)
  const archive = Buffer.concat(finished(zipped({ text, photo, last: 'z' })))
  const files = finished(unzipped(new Uint8Array(archive)))
  const texts = Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)])
  expect(Object.fromEntries(texts)).toEqual({ text, photo: strFromU8(photo), last: 'z' })
})

test('a file never unpacks past its stated size', () => {
  const archive = zipSync({ bomb: new Uint8Array(1_000_000) })
  const view = new DataView(archive.buffer)
  view.setUint32(Buffer.from(archive).indexOf('PK\x01\x02') + 24, 10, true)
  expect(finished(unzipped(archive)).bomb).toHaveLength(10)
})

describe('a download’s text', () => {
  const records = [{ notes: 'a,\n"records":[\n' }, { id: 2 }, { id: 3 }]
  const [first, ...others] = records.map(record => JSON.stringify(record))
  const inLines = `{"formatVersion":1,"records":[\n${first},\n${others}\n],"olderVersions":[\n{}]}`
  const whole = { formatVersion: 1, records, olderVersions: [{}] }
  function read(json) {
    const pieces = []
    finished(entriesIn(json, entries => pieces.push(entries)))
    return pieces
  }

  test('is read a line at a time, and in any other layout in one go', () => {
    expect(read(inLines)).toEqual([records.slice(0, 1), records.slice(1)])
    expect(read(JSON.stringify(whole))).toEqual([records])
    expect(read(JSON.stringify(whole, null, 2))).toEqual([records])
  })

  test.each([
    ['cut short', inLines.slice(0, -3)],
    ['of a newer format', inLines.replace(':1', ':2')],
    ['a captive portal’s page', '<html>Sign in to the Wi-Fi</html>'],
  ])('is not packed if it is %s', async (_, data) => {
    const http = createHttp('')
    http.defaults.adapter = async config => ({ data, status: 200, headers: {}, config })
    const share = jest.fn()
    await expect(packDownload(http, share, () => {})).rejects.toMatchObject({ code: 'unreachable' })
    expect(share).not.toHaveBeenCalled()
  })
})
