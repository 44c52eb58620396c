import { Fragment, type ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { DayEntry, TextEntry } from '@/components/forms'
import { Button } from '@/components/ui'
import { MOST_APPLICATIONS } from '@/domain/records/treatments'
import { useTranslation } from '@/hooks/useTranslation'
import type { TreatmentFormProps } from './treatmentFormProps'

export function ApplicationFields({ form }: TreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'applications' })
  return (
    <>
      {fields.map(({ id }, index) => {
        // The first application is the start date and its dose.
        const ordinal = { number: index + 2 }
        return (
          <Fragment key={id}>
            <DayEntry
              control={control}
              name={`applications.${index}.at`}
              label={t('treatment.repeatDate', ordinal)}
            />
            <TextEntry
              control={control}
              name={`applications.${index}.quantity`}
              label={t('treatment.repeatDose', ordinal)}
            />
            <Button
              look="link"
              label={t('treatment.removeRepeat', ordinal)}
              onPress={() => remove(index)}
            />
          </Fragment>
        )
      })}
      {fields.length < MOST_APPLICATIONS && (
        <Button
          look="link"
          icon="plus"
          label={t('treatment.addRepeat')}
          onPress={() =>
            append({ at: '', quantity: form.getValues('dose') }, { shouldFocus: false })
          }
        />
      )}
    </>
  )
}
