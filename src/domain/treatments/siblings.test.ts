import { aSpringTreatment } from '@test/support/honey'
import { anApiaryWithHives } from '@test/support/records'
import { siblingsOf } from './siblings'

const [first, second] = anApiaryWithHives(2).hives
const treatment = aSpringTreatment(first)

test('siblings are other hives’ records of the same product, place and dates', () => {
  const twin = aSpringTreatment(second, { dose: '1 strip' })
  const others = [
    aSpringTreatment(second, { product: 'Apiguard' }),
    aSpringTreatment(second, { startAt: '2025-04-21' }),
    aSpringTreatment(second, { endAt: '2025-06-20' }),
    aSpringTreatment(second, { withdrawalDays: 30 }),
    aSpringTreatment(second, { applications: [{ at: '2025-05-01', quantity: '' }] }),
    aSpringTreatment(second, { apiaryName: 'Moor' }),
    { ...aSpringTreatment(second), deletedAt: twin.updatedAt },
  ]
  expect(siblingsOf(treatment, [treatment, twin, ...others])).toEqual([twin])
})
