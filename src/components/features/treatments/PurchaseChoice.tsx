import { router, useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, Choice, PartitionStatus } from '@/components/ui'
import { purchasesNewestFirst } from '@/domain/treatments/purchaseForm'
import { useFormats } from '@/hooks/useFormats'
import { useTypePartition } from '@/hooks/usePartition'
import { AS_TYPED, type TreatmentFormProps } from './treatmentFormProps'

export function PurchaseChoice({ form }: TreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const partition = useTypePartition('medicinePurchase')
  const purchases = purchasesNewestFirst(partition.records)
  const purchaseId = useWatch({ control: form.control, name: 'purchaseId' })

  function choose(id: string | null): void {
    form.setValue('purchaseId', id, AS_TYPED)
    const pack = purchases.find(purchase => purchase.id === id)?.data
    if (!pack) return
    form.setValue('product', pack.product, AS_TYPED)
    form.setValue('batchOfProduct', pack.batchOfProduct, AS_TYPED)
  }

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
    const [product, batchOfProduct] = form.getValues(['product', 'batchOfProduct'])
    router.push({ pathname: '/medicines/new', params: { product, batchOfProduct } })
  }

  const options = purchases.map(({ id, data }) => ({
    value: id,
    label: [data.product, data.batchOfProduct, formats.day(data.at)].filter(Boolean).join(' · '),
  }))
  return (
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
  )
}
