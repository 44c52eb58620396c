import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CheckEntry, DayEntry, FormPage, TextEntry, useSchemaForm } from '@/components/forms'
import type { RecordOf } from '@/domain/records/record'
import type { MedicinePurchase } from '@/domain/records/treatments'
import { purchaseFormSchema, typedPurchase } from '@/domain/treatments/purchaseForm'
import { useSave } from '@/hooks/useSave'
import { useToday } from '@/hooks/useToday'
import { goBack } from '@/lib/navigation'
import { editedRecord, newRecord } from '@/services/storage/recordWrites'
import { DeleteRecordButton } from '../treatments/DeleteRecordButton'
import { ProductEntry } from '../treatments/ProductEntry'

export function PurchaseFormPage({
  record,
}: {
  record?: RecordOf<'medicinePurchase'>
}): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const today = useToday()
  const form = useSchemaForm(purchaseFormSchema, typedPurchase(today, record?.data))
  const { control } = form
  const disposed = useWatch({ control, name: 'disposed' })

  async function submit(values: MedicinePurchase): Promise<void> {
    await save([record ? editedRecord(record, values) : newRecord('medicinePurchase', values)])
    goBack('/medicines')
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
        <DeleteRecordButton
          record={record}
          label={t('medicines.delete')}
          warning={t('medicines.deleteWarning')}
          parent="/medicines"
        />
      )}
    </FormPage>
  )
}
