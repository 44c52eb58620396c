import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { CheckEntry, DayEntry, FormPage, TextEntry, useEditForm } from '@/components/forms'
import { DeleteButton } from '@/components/ui'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import type { MedicinePurchase } from '@/domain/records/treatments'
import { purchaseFormSchema, typedPurchase } from '@/domain/treatments/purchaseForm'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { editedPurchase } from '@/services/writes/purchaseWrites'
import { deletedRecord, newRecord } from '@/services/writes/recordWrites'
import { ProductEntry } from '../treatments/ProductEntry'

export function PurchaseFormPage({
  record,
}: {
  record?: RecordOf<'medicinePurchase'>
}): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const save = useSave()
  const today = useToday()
  // A treatment's form passes on what has been typed there.
  const { product, batchOfProduct } = useLocalSearchParams<{
    product?: string
    batchOfProduct?: string
  }>()
  const { form, changesIn } = useEditForm(
    purchaseFormSchema,
    typedPurchase(today, record?.data ?? { product, batchOfProduct }),
  )
  const { control } = form
  const disposed = useWatch({ control, name: 'disposed' })

  async function store(records: AnyRecord[]): Promise<void> {
    await save(records)
    goBack('/medicines')
  }

  async function submit(values: MedicinePurchase): Promise<void> {
    if (!record) return store([newRecord('medicinePurchase', values)])
    const changes = changesIn(values)
    return store(
      await editedPurchase(logbook, record, changes, it => t(`treatment.ingredient.${it}`)),
    )
  }

  return (
    <FormPage
      title={t(record ? 'medicines.edit' : 'medicines.add')}
      parent="/medicines"
      form={form}
      onSubmit={submit}
    >
      <ProductEntry control={control} name="product" />
      <TextEntry
        control={control}
        name="batchOfProduct"
        label={t('treatment.batch')}
        autoCorrect={false}
      />
      <DayEntry control={control} name="at" label={t('medicines.boughtOn')} />
      <TextEntry control={control} name="quantity" label={t('medicines.quantity')} />
      <TextEntry control={control} name="supplierName" label={t('medicines.supplier')} />
      <TextEntry control={control} name="supplierAddress" label={t('medicines.supplierAddress')} />
      <TextEntry control={control} name="receipt" label={t('medicines.receipt')} />
      <CheckEntry control={control} name="disposed" label={t('medicines.disposed')} />
      {disposed && (
        <>
          <DayEntry control={control} name="disposal.at" label={t('medicines.disposalDate')} />
          <TextEntry
            control={control}
            name="disposal.quantity"
            label={t('medicines.disposalQuantity')}
          />
          <TextEntry control={control} name="disposal.how" label={t('medicines.disposalHow')} />
        </>
      )}
      {record && (
        <DeleteButton
          label={t('medicines.delete')}
          title={t('medicines.delete')}
          text={t('medicines.deleteWarning')}
          onConfirm={() => store([deletedRecord(record)])}
        />
      )}
    </FormPage>
  )
}
