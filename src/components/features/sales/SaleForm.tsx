import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import {
  ChoiceEntry,
  DayEntry,
  DecimalEntry,
  FormPage,
  TextEntry,
  useEditForm,
} from '@/components/forms'
import { DeleteButton } from '@/components/ui'
import type { NumberedBatch } from '@/domain/harvests/batches'
import type { SaleRecord } from '@/domain/sales/periods'
import { saleFormSchema, typedSale } from '@/domain/sales/saleForm'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord, editedRecord, newRecord } from '@/services/writes/recordWrites'
import { BatchEntry } from '../batches/BatchEntry'
import { ProGate } from '../plans/ProGate'

const KINDS = ['sale', 'cost'] as const

interface SaleFormProps {
  sale?: SaleRecord
  currency: string
  batches: readonly NumberedBatch[]
}

export function SaleForm({ sale, currency, batches }: SaleFormProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { mayUsePro } = usePlanGate()
  const { form, changesIn } = useEditForm(
    saleFormSchema,
    typedSale(sale?.data, useToday(), currency),
  )
  const { control } = form
  const selling = useWatch({ control, name: 'kind' }) === 'sale'

  async function store(record: SaleRecord): Promise<void> {
    await save([record])
    goBack('/sales')
  }

  return (
    <FormPage
      title={t(sale ? 'sales.edit' : 'sales.add')}
      parent="/sales"
      form={form}
      allows={() => !!sale || mayUsePro('sales')}
      onSubmit={values =>
        store(sale ? editedRecord(sale, changesIn(values)) : newRecord('sale', values))
      }
    >
      <ProGate feature="sales" hasRecords={!!sale}>
        <ChoiceEntry
          control={control}
          name="kind"
          label={t('sales.kind')}
          options={KINDS.map(value => ({ value, label: t(`sales.kinds.${value}`) }))}
        />
        <DayEntry control={control} name="at" label={t('common.date')} />
        {selling && (
          <>
            <TextEntry control={control} name="qty" label={t('sales.qty')} inputMode="numeric" />
            <DecimalEntry control={control} name="unitPrice" label={t('sales.unitPrice')} />
          </>
        )}
        <DecimalEntry
          control={control}
          name="cost"
          label={t('sales.cost')}
          help={selling ? t('sales.costHelp') : undefined}
        />
        <TextEntry
          control={control}
          name="currency"
          label={t('sales.currency')}
          help={t('sales.currencyHelp')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {selling && <TextEntry control={control} name="customer" label={t('sales.customer')} />}
        <TextEntry control={control} name="description" label={t('sales.description')} />
        <BatchEntry
          control={control}
          name="batchId"
          batches={batches}
          blankLabel={t('batch.none')}
        />
        {sale && (
          <DeleteButton
            title={t('sales.deleteTitle')}
            text={t('sales.deleteText')}
            onConfirm={() => store(deletedRecord(sale))}
          />
        )}
      </ProGate>
    </FormPage>
  )
}
