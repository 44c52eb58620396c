import sharp from 'sharp'
import { anApiaryWithHives } from '@test/support/records'
import { expect, test } from './fixtures'
import { onServer, openQuickLog } from './steps'

const { hives, records } = anApiaryWithHives(1)
const [hive] = hives

async function restartInCamera(phone, button, camera) {
  phone.camera = camera
  await phone.tap(button)
  await expect.poll(() => phone.app.alive).toBe(false)
  phone.camera = 'works'
  phone.launch()
}

test('a denied camera says so, and an allowed one gives a small photo with no GPS tag', async ({
  phone,
  keeper,
}) => {
  await keeper(records)
  await openQuickLog(phone, hive)
  phone.camera = 'denied'
  await phone.tap('Photo')
  await phone.see(/^The camera is turned off/)

  phone.camera = 'works'
  await phone.tap('Photo')
  await phone.see('Photo, added')
  const [, jpeg] = [...phone.files].find(([uri]) => /documents\/.*jpg$/.test(uri))
  const { width, exif } = await sharp(jpeg).metadata()
  expect([width, exif]).toEqual([2048, undefined])
})

test('a photo outlives the activity that Android destroyed behind the camera', async ({
  phone,
  keeper,
}) => {
  test.skip(phone.os !== 'android')
  await keeper(records)
  await openQuickLog(phone, hive)
  await restartInCamera(phone, 'Photo', 'destroysActivity')
  await phone.see('Photo, added')
})

test('after a kill behind the camera, Quick Log keeps its answers and offers Retake', async ({
  phone,
  keeper,
}) => {
  const account = await keeper(records)
  await openQuickLog(phone, hive)
  await restartInCamera(phone, 'Photo', 'killsProcess')
  await phone.see(/photo could not be kept/)
  await phone.tap('Retake')
  await phone.see('Photo, added')
  await phone.tap('Save')
  await onServer(account, 'inspection').toMatchObject([{ data: { temperament: 4 } }])
  await onServer(account, 'photo').toHaveLength(1)
})

test('after a kill behind the camera, the full inspection offers Retake', async ({
  phone,
  keeper,
}) => {
  await keeper(records)
  phone.open(`/hive/${hive.id}/inspect`)
  await phone.see(/^1 of/)
  for (let step = 2; !phone.names().includes('Take photo'); step++) {
    await phone.tap('Next')
    await phone.see(new RegExp(`^${step} of`))
  }
  await restartInCamera(phone, 'Take photo', 'killsProcess')
  phone.launch(`/hive/${hive.id}/inspect`)
  await phone.see(/photo could not be kept/)
  await phone.tap('Retake')
  await phone.see('Remove photo 1')
})
