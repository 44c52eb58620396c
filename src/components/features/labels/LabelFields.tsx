import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { ChoiceEntry, DayEntry, DecimalEntry, TextEntry } from '@/components/forms'
import { Banner, Button } from '@/components/ui'
import { PAPER } from '@/domain/documents/printable'
import { SHEETS } from '@/domain/documents/sheets'
import type { LabelFacts } from '@/domain/labels/facts'
import { weightInOtherUnit, type LabelTyped, type LabelValues } from '@/domain/labels/labelForm'
import { labelSchema } from '@/domain/records/harvests'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

const { template, market, sheet, weightUnit } = labelSchema.shape

interface LabelFieldsProps {
  form: UseFormReturn<LabelTyped, unknown, LabelValues>
  facts: LabelFacts
}

/** A field that the keeper may word, with a way back to the fact that it otherwise follows. */
function FactEntry({
  form,
  facts,
  name,
}: LabelFieldsProps & { name: keyof LabelFacts }): ReactElement {
  const { t } = useTranslation()
  const fact = facts[name]
  const isWorded = useWatch({ control: form.control, name }).trim() !== fact
  return (
    <>
      <TextEntry control={form.control} name={name} label={t(`label.${name}`)} />
      {isWorded && fact !== '' && (
        <Button
          look="link"
          label={t('label.useFact', { fact })}
          onPress={() => form.setValue(name, fact, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </>
  )
}

/** The unit comes first, because changing it converts the weight. */
function WeightEntries({ form }: Pick<LabelFieldsProps, 'form'>): ReactElement {
  const { t } = useTranslation()
  const convert = (): void =>
    form.setValue('netWeight', weightInOtherUnit(form.getValues()), { shouldDirty: true })
  return (
    <>
      <ChoiceEntry
        control={form.control}
        name="weightUnit"
        label={t('label.weightUnit')}
        options={weightUnit.options.map(value => ({
          value,
          label: t(`label.weightUnits.${value}`),
        }))}
        beforeChange={convert}
      />
      <DecimalEntry control={form.control} name="netWeight" label={t('label.netWeight')} />
    </>
  )
}

export function LabelFields({
  form,
  facts,
  warnsOfWeight,
}: LabelFieldsProps & { warnsOfWeight: boolean }): ReactElement {
  const { t } = useTranslation()
  const { control } = form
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
      <FactEntry form={form} facts={facts} name="productName" />
      <WeightEntries form={form} />
      {warnsOfWeight && <Banner tone="warning" text={t('label.weightOutOfPlace')} />}
      <DayEntry control={control} name="bestBefore" label={t('label.bestBefore')} />
      <FactEntry form={form} facts={facts} name="producerName" />
      <FactEntry form={form} facts={facts} name="producerAddress" />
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
