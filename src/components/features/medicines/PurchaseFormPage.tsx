import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CheckEntry, DayEntry, FormPage, TextEntry, useEditForm } from '@/components/forms'
import { DeleteButton } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import { purchaseFormSchema, typedPurchase } from '@/domain/treatments/purchaseForm'
import { useSave } from '@/hooks/useSave'
import { useToday } from '@/hooks/useToday'
import { goBack } from '@/lib/navigation'
import { deletedRecord, editedRecord, newRecord } from '@/services/writes/recordWrites'
import { ProductEntry } from '../treatments/ProductEntry'

export function PurchaseFormPage({
  record,
}: {
  record?: RecordOf<'medicinePurchase'>
}): ReactElement {
  const { t } = useTranslation()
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

  async function store(purchase: RecordOf<'medicinePurchase'>): Promise<void> {
    await save([purchase])
    goBack('/medicines')
  }

  return (
    <FormPage
      title={t(record ? 'medicines.edit' : 'medicines.add')}
      parent="/medicines"
      form={form}
      onSubmit={values =>
        store(
          record ? editedRecord(record, changesIn(values)) : newRecord('medicinePurchase', values),
        )
      }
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
          onConfirm={() => store(deletedRecord(record))}
        />
      )}
    </FormPage>
  )
}
