import type { ReactElement } from 'react'
import { useController, useWatch, type Control } from 'react-hook-form'
import { Revealable } from '@/components/forms'
import { Banner, FieldMessage, OptionRow } from '@/components/ui'
import {
  confirmationOf,
  treatmentsToConfirm,
  type HarvestTyped,
  type HarvestValues,
} from '@/domain/harvests/harvestForm'
import { withdrawalKey } from '@/domain/harvests/warnings'
import { groupsOf } from '@/domain/lists/grouping'
import type { AnyRecord } from '@/domain/records/record'
import { withdrawalEndsAt } from '@/domain/treatments/withdrawal'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

interface WithdrawalCheckProps {
  control: Control<HarvestTyped, unknown, HarvestValues>
  history: readonly AnyRecord[]
}

/** Another date or a new treatment needs confirming again. */
export function WithdrawalCheck({ control, history }: WithdrawalCheckProps): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const [at, hiveIds] = useWatch({ control, name: ['at', 'hiveIds'] })
  const { field, fieldState } = useController({ control, name: 'confirmed' })
  const treatments = treatmentsToConfirm(history, { at, hiveIds })
  if (treatments.length === 0) return null

  const needed = treatments.map(({ id }) => confirmationOf(id, at))
  const withdrawals = groupsOf(treatments, ({ data }) =>
    withdrawalKey(data.product, withdrawalEndsAt(data)),
  )
  const checked = needed.every(one => field.value.includes(one))
  return (
    <Revealable field={field}>
      {withdrawals.map(([{ id, data }]) => (
        <Banner
          key={id}
          tone="bad"
          text={t('harvest.inWithdrawal', {
            product: data.product,
            end: formats.day(withdrawalEndsAt(data)),
          })}
        />
      ))}
      <OptionRow
        role="checkbox"
        label={t('harvest.confirmWithdrawal')}
        checked={checked}
        onPress={() => field.onChange(checked ? [] : needed)}
      />
      <FieldMessage error={fieldState.error?.message} />
    </Revealable>
  )
}
