import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceEntry, DayEntry, DecimalEntry, TextEntry } from '@/components/forms'
import { PAPER } from '@/domain/documents/printable'
import { SHEETS } from '@/domain/documents/sheets'
import type { LabelTyped, LabelValues } from '@/domain/labels/labelForm'
import { labelSchema } from '@/domain/records/harvests'
import { useFormats } from '@/hooks/useFormats'

const { template, market, sheet, weightUnit } = labelSchema.shape

export function LabelFields({
  control,
}: {
  control: Control<LabelTyped, unknown, LabelValues>
}): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const sheets = sheet.options.map(name => {
    const { paper, width, height } = SHEETS[name]
    const label = t('label.sheetSize', {
      name,
      paper: paper === PAPER.A4 ? 'A4' : 'Letter',
      width: formats.number(width),
      height: formats.number(height),
    })
    return { value: name, label }
  })
  return (
    <>
      <ChoiceEntry
        control={control}
        name="template"
        label={t('label.template')}
        options={template.options.map(value => ({ value, label: t(`label.templates.${value}`) }))}
      />
      <ChoiceEntry
        control={control}
        name="market"
        label={t('label.market')}
        options={market.options.map(value => ({ value, label: t(`label.markets.${value}`) }))}
        help={t('label.notAdvice')}
      />
      <ChoiceEntry control={control} name="sheet" label={t('label.sheet')} options={sheets} />
      <TextEntry control={control} name="productName" label={t('label.productName')} />
      <DecimalEntry control={control} name="netWeight" label={t('label.netWeight')} />
      <ChoiceEntry
        control={control}
        name="weightUnit"
        label={t('label.weightUnit')}
        options={weightUnit.options.map(value => ({
          value,
          label: t(`label.weightUnits.${value}`),
        }))}
      />
      <DayEntry control={control} name="bestBefore" label={t('label.bestBefore')} />
      <TextEntry control={control} name="producerName" label={t('label.producerName')} />
      <TextEntry control={control} name="producerAddress" label={t('label.producerAddress')} />
      <TextEntry control={control} name="country" label={t('label.country')} />
      <TextEntry
        control={control}
        name="region"
        label={t('label.region')}
        help={t('label.regionHelp')}
      />
      <TextEntry
        control={control}
        name="copies"
        label={t('label.copies')}
        help={t('label.copiesHelp')}
        inputMode="numeric"
      />
    </>
  )
}
