import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextEntry } from '@/components/forms'
import { typedMitesPer100 } from '@/domain/inspection/form'
import { useFormats } from '@/hooks/useFormats'
import type { InspectionEntryProps } from './inspectionForm'

export function MitesEntry({ form: { control } }: InspectionEntryProps): ReactElement {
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
