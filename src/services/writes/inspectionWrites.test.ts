import { photosOf } from '@/domain/attachments/photos'
import { anInspection, anApiaryWithHives } from '@test/support/records'
import { newInspection } from './inspectionWrites'

const [hive] = anApiaryWithHives(1).hives

test('photos keep the order in which they were added', () => {
  const ids = ['e', 'a', 'd', 'b', 'c']
  const photos = ids.map(id => ({ id, width: 4, height: 3 }))
  const records = newInspection('visit', hive, {
    findings: anInspection({}).data,
    photos,
  } as never)
  expect(photosOf('visit', records).map(({ id }) => id)).toEqual(ids)
})
