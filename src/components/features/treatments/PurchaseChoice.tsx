import { router, useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { TextEntry } from '@/components/forms'
import { Button, Choice, FieldMessage, OutlinedInput, PartitionStatus } from '@/components/ui'
import type { MedicinePurchase } from '@/domain/records/treatments'
import { isSameProduct } from '@/domain/treatments/products'
import { purchasesNewestFirst } from '@/domain/treatments/purchaseForm'
import { useFormats } from '@/hooks/useFormats'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { AS_TYPED, type TreatmentFormProps } from './treatmentFormProps'

/** The pack and its batch number, which is typed here only if no pack gives it. */
export function PurchaseChoice({ form }: TreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const partition = useTypePartition('medicinePurchase')
  const purchases = purchasesNewestFirst(partition.records)
  const { control } = form
  const [purchaseId, product, ownBatch] = useWatch({
    control,
    name: ['purchaseId', 'product', 'batchOfProduct'],
  })
  const packOf = (id: string | null): MedicinePurchase | undefined =>
    purchases.find(purchase => purchase.id === id)?.data
  const linked = packOf(purchaseId)

  function choose(id: string | null): void {
    form.setValue('purchaseId', id, AS_TYPED)
    const pack = packOf(id)
    if (!pack) return
    form.setValue('product', pack.product, AS_TYPED)
    if (pack.batchOfProduct) form.setValue('batchOfProduct', '', AS_TYPED)
  }

  // Another product cannot have come from this pack.
  const lastProduct = useRef(product)
  const followProduct = useEffectEvent(() => {
    if (product !== lastProduct.current && linked && !isSameProduct(product, linked.product))
      choose(null)
    lastProduct.current = product
  })
  useEffect(() => followProduct(), [product])

  // Set while the keeper is away adding one.
  const before = useRef<Set<string> | null>(null)
  const linkAdded = useEffectEvent(() => {
    const added = before.current && purchases.find(({ id }) => !before.current?.has(id))
    before.current = null
    if (added) choose(added.id)
  })
  const focused = useIsFocused()
  useEffect(() => {
    if (focused) linkAdded()
  }, [focused])

  function add(): void {
    before.current = new Set(purchases.map(({ id }) => id))
    router.push({ pathname: '/medicines/new', params: { product, batchOfProduct: ownBatch } })
  }

  const options = purchases.map(({ id, data }) => ({
    value: id,
    label: [data.product, data.batchOfProduct, formats.day(data.at)].filter(Boolean).join(' · '),
  }))
  return (
    <>
      <PartitionStatus partition={partition}>
        <>
          {options.length > 0 && (
            <Choice<string | null>
              label={t('treatment.purchase')}
              help={t('treatment.purchaseHelp')}
              options={[{ value: null, label: t('treatment.noPurchase') }, ...options]}
              value={purchaseId}
              onChange={choose}
            />
          )}
          <Button look="link" icon="plus" label={t('medicines.add')} onPress={add} />
        </>
      </PartitionStatus>
      {linked?.batchOfProduct && !ownBatch ? (
        <View>
          <OutlinedInput readOnly label={t('treatment.batch')} value={linked.batchOfProduct} />
          <FieldMessage help={t('treatment.batchFromPack')} />
        </View>
      ) : (
        <TextEntry
          control={control}
          name="batchOfProduct"
          label={t('treatment.batch')}
          autoCorrect={false}
        />
      )}
    </>
  )
}
