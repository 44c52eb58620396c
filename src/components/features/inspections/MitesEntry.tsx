import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { TextEntry } from '@/components/forms'
import { formPart, type FormWith } from '@/components/forms/formPart'
import { typedMitesPer100, type MitesTyped } from '@/domain/inspection/visitFields'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

export function MitesEntry({ form }: { form: FormWith<MitesTyped> }): ReactElement {
  const { control } = formPart(form)
  const { t } = useTranslation()
  const formats = useFormats()
  const [miteCount, sampleBees] = useWatch({ control, name: ['miteCount', 'sampleBees'] })
  const per100 = typedMitesPer100({ miteCount, sampleBees })
  const result = per100 !== null && t('mites.per100', { value: formats.number(per100, 2) })
  return (
    <>
      <TextEntry
        control={control}
        inputMode="numeric"
        name="miteCount"
        label={t('mites.count')}
        help={result || t('inspection.optional')}
      />
      <TextEntry
        control={control}
        inputMode="numeric"
        name="sampleBees"
        label={t('mites.sample')}
      />
    </>
  )
}
