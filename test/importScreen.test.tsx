import { openApp, tap } from '@test/support/phoneApp'
import { fireEvent, screen } from 'expo-router/testing-library'
import { pickFile } from '@/services/device/pickFile'
import { hivePartition } from '@/services/logbook/partitionNames'
import { anApiaryWithHives } from '@test/support/records'
import { workbook } from '@test/support/workbook'

jest.mock('@/services/device/pickFile', () => ({ pickFile: jest.fn() }))

// A phone has no Buffer. With one, the decoder would take Expo's TextDecoder for Node's.
beforeAll(() => {
  const { Buffer } = globalThis
  globalThis.Buffer = undefined
  jest.requireActual('@exodus/bytes/encoding-browser.js')
  globalThis.Buffer = Buffer
})

const SHEET = [
  ['Date', 'Ruche', 'Reine', 'Remarques'],
  ['13 août 2024', 'Hive 1', 'oui', 'très calme'],
]
// A part this large is one that the library would rather inflate in a Worker.
const PADDING = [['x'.repeat(600_000)]]

test.each([
  ['Windows text', Uint8Array.from(SHEET.join('\r\n'), letter => letter.charCodeAt(0))],
  ['a large workbook', workbook({ Log: SHEET, Padding: PADDING })],
])('a phone with no signal imports %s', async (_, bytes) => {
  pickFile.mockResolvedValue({ name: 'ruches', size: bytes.length, read: async () => bytes })
  const { records, hives } = anApiaryWithHives(1)
  const { logbook } = await openApp(records, '/import')
  await screen.findByText('Bring your records', {}, { timeout: 60_000 })
  // Not `tap`, which would wait for the reading while the timers that it needs stand still.
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }))
  await screen.findByText('Inspections: 1', {}, { timeout: 60_000 })
  await tap('button', 'Import 1 row')
  await screen.findByText('Import finished')
  expect(await logbook.read([hivePartition(hives[0].id)])).toMatchObject([
    { data: { queenStatus: 'seen', notes: 'très calme' } },
  ])
})
