import { aSpringTreatment } from '@test/support/honey'
import { anApiaryWithHives, daysAgo, record } from '@test/support/records'
import { packsById, withPack } from '@/domain/treatments/packs'
import { typedPurchase } from '@/domain/treatments/purchaseForm'
import { Logbook } from '../logbook/logbook'
import { createMemoryStorage } from '../storage/memoryStorage'
import { editedPurchase } from './purchaseWrites'
import { deletedRecord } from './recordWrites'

const { hives, records } = anApiaryWithHives(3)
const aPack = data => ({
  ...record('medicinePurchase', { ...typedPurchase('2025-04-01', data), disposal: null }),
  updatedAt: daysAgo(9),
})

test.each([
  ['Apivra', '', 'Apivar', 'amitraz'],
  ['Apivra', 'Amitraz 500 mg', 'Apivar', 'Amitraz 500 mg'],
  ['Apivar', 'Amitraz', 'Apivar strips', 'Amitraz'],
  ['Apivar', 'Amitraz', 'Apiguard', 'thymol'],
])(
  'a pack of %s (%s) that is corrected to %s corrects its treatments',
  async (was, activeIngredient, product, expected) => {
    const pack = aPack({ product: was })
    const linked = aSpringTreatment(hives[0], {
      product: was,
      activeIngredient,
      purchaseId: pack.id,
    })
    const others = [
      aSpringTreatment(hives[1], { product: was }),
      aSpringTreatment(hives[2], { product: 'MAQS', purchaseId: pack.id }),
    ]
    const logbook = await Logbook.open(createMemoryStorage())
    await logbook.save([...records, pack, linked, ...others])

    expect(await editedPurchase(logbook, pack, { product }, String)).toMatchObject([
      { id: linked.id, data: { product, activeIngredient: expected, purchaseId: pack.id } },
      { id: pack.id, data: { product } },
    ])
  },
)

test('deleting a pack leaves a batch number that was typed over its own', () => {
  const pack = aPack({ product: 'Apivar', batchOfProduct: 'L-77' })
  const typed = aSpringTreatment(hives[0], { purchaseId: pack.id, batchOfProduct: 'L-78' })
  const treatment = { ...typed, updatedAt: daysAgo(5) }
  expect(withPack(treatment, packsById([deletedRecord(pack)]), String).batchOfProduct).toBe('L-78')
})
