import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { GloveButton, GloveRow, RatingChoice } from '@/components/glove'
import type { InspectionEntryProps } from './inspectionForm'

interface RatingEntryProps extends InspectionEntryProps {
  scale: 'temperament' | 'strength' | 'broodPattern'
  optional?: boolean
}

export function RatingEntry({ form, scale, optional }: RatingEntryProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: scale })
  return (
    <>
      <RatingChoice
        scale={scale}
        value={field.value}
        onChange={field.onChange}
        problem={fieldState.invalid ? t('quickLog.chooseOne') : undefined}
      />

      {optional && (
        <GloveRow>
          <GloveButton
            role="checkbox"
            size={16}
            label={t('common.notChecked')}
            checked={field.value === null}
            onPress={() => field.onChange(null)}
          />
        </GloveRow>
      )}
    </>
  )
}
