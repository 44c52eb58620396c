import type { ReactElement } from 'react'
import { DecimalEntry, FormPage, TextEntry, useEditForm } from '@/components/forms'
import { DeleteButton } from '@/components/ui'
import { itemFormSchema, typedItem } from '@/domain/inventory/itemForm'
import type { InventoryRecord } from '@/domain/inventory/stock'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord, editedRecord, newRecord } from '@/services/writes/recordWrites'

export function ItemFormPage({ item }: { item?: InventoryRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { form, changesIn } = useEditForm(itemFormSchema, typedItem(item?.data))
  const { control } = form

  async function keep(record: InventoryRecord): Promise<void> {
    await save([record])
    goBack('/inventory')
  }

  return (
    <FormPage
      title={t(item ? 'inventory.edit' : 'inventory.add')}
      parent="/inventory"
      form={form}
      onSubmit={values =>
        keep(item ? editedRecord(item, changesIn(values)) : newRecord('inventoryItem', values))
      }
    >
      <TextEntry control={control} name="name" label={t('inventory.name')} />
      <DecimalEntry control={control} name="qty" label={t('inventory.qty')} />
      <TextEntry
        control={control}
        name="unit"
        label={t('inventory.unit')}
        help={t('inventory.unitHelp')}
        autoCapitalize="none"
      />
      <DecimalEntry
        control={control}
        name="lowAt"
        label={t('inventory.lowAt')}
        help={t('inventory.lowAtHelp')}
      />
      <TextEntry control={control} name="category" label={t('inventory.category')} />
      {item && (
        <DeleteButton
          title={t('inventory.deleteTitle')}
          text={item.data.name}
          onConfirm={() => keep(deletedRecord(item))}
        />
      )}
    </FormPage>
  )
}
