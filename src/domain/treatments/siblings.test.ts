import { aSpringTreatment } from '@test/support/honey'
import { aYard } from '@test/support/records'
import { changesTo, siblingsOf } from './siblings'
import { treatmentFormSchema, typedTreatment } from './treatmentForm'

const [first, second] = aYard(2).hives
const treatment = aSpringTreatment(first)

test('siblings are other hives’ records of the same product and start', () => {
  const twin = aSpringTreatment(second, { dose: '1 strip' })
  const others = [
    aSpringTreatment(second, { product: 'Apiguard' }),
    aSpringTreatment(second, { startAt: '2025-04-21' }),
    { ...aSpringTreatment(second), deletedAt: twin.updatedAt },
  ]
  expect(siblingsOf(treatment, [treatment, twin, ...others])).toEqual([twin])
})

test('only what was changed is passed on, and dates go together', () => {
  function changesOf(typed) {
    const form = { ...typedTreatment([first.id], '', treatment.data), ...typed }
    const { hiveIds: _hiveIds, ...edit } = treatmentFormSchema.parse(form)
    return changesTo(treatment.data, edit)
  }
  expect(changesOf({})).toEqual({})
  expect(changesOf({ batchOfProduct: 'B2' })).toEqual({ batchOfProduct: 'B2' })
  expect(changesOf({ endAt: '2025-06-08' })).toEqual({
    startAt: '2025-04-20',
    endAt: '2025-06-08',
    applications: [],
  })
})
