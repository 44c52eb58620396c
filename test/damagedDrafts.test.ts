import { openInspectionDraft } from '@/stores/inspectionDraft'
import { ANSWERS, atFirstHive, first, idle, startPhone } from './support/quickLog'

jest.mock('@/services/device/camera', () => ({}))

describe.each([
  ['cut short', text => text.slice(0, text.length / 2)],
  ['emptied', () => ''],
  ['of the wrong shape', () => '{"drafts":{"hive":7},"typed":[]}'],
])('a draft that is %s', (_name, damage) => {
  async function restartedWithDamage(phone, isDraft) {
    await idle()
    const values = phone.kills.at(-1)
    const key = [...values.keys()].find(isDraft)
    const damaged = damage(values.get(key))
    const restarted = await startPhone(values.set(key, damaged))
    return {
      restarted,
      isSetAside: () => values.get(key.replace('/', '/damaged/') + '.txt') === damaged,
    }
  }

  test('is set aside, and Quick Log says so and saves the next one', async () => {
    const phone = await atFirstHive()
    await phone.quickLog.change({ cameraFor: null })
    const { restarted, isSetAside } = await restartedWithDamage(
      phone,
      key => key === 'device/quick-log',
    )
    const { drafts, failure } = restarted.state()
    expect([drafts, failure, isSetAside()]).toEqual([{}, 'draft', true])
    await restarted.log(ANSWERS)
    expect(await restarted.saved()).toHaveLength(1)
  })

  test('is set aside, and the full inspection says so once', async () => {
    const phone = await startPhone()
    const open = ({ logbook }) => openInspectionDraft(logbook, first, 'metric')
    const begun = await open(phone)
    begun.keep({ step: 'queen', typed: { ...begun.draft.typed, notes: 'Half done' } })
    const { restarted, isSetAside } = await restartedWithDamage(phone, key => key.endsWith(first))
    expect(await open(restarted)).toMatchObject({
      origin: 'unreadable',
      draft: { typed: { notes: '' } },
    })
    expect([isSetAside(), (await open(restarted)).origin]).toEqual([true, 'new'])
  })
})

test('a full inspection that could not be read is offered again after the one begun in its place', async () => {
  const values = new Map()
  let failing = false
  const get = async keys => {
    if (failing && keys.some(key => key.startsWith('device/'))) throw new Error('Busy')
    return keys.map(key => values.get(key) ?? null)
  }
  const { logbook } = await startPhone(values, { get })
  const open = () => openInspectionDraft(logbook, first, 'metric')
  async function type(opened, notes) {
    opened.keep({ step: 'queen', typed: { ...opened.draft.typed, notes } })
    await idle()
  }
  await type(await open(), 'First')
  failing = true
  const blank = await open()
  failing = false
  await type(blank, 'Second')

  const resumed = await open()
  expect([blank.origin, resumed.draft.typed.notes]).toEqual(['unreadable', 'Second'])
  await resumed.close('saved')
  expect((await open()).draft.typed.notes).toBe('First')
})
