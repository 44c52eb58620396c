import { Fragment, useState, type ReactElement } from 'react'
import { FormPage, useEditForm } from '@/components/forms'
import { AppText } from '@/components/ui'
import { space } from '@/constants/theme'
import { photosOf } from '@/domain/attachments/photos'
import {
  inspectionFormSchema,
  typedInspection,
  type InspectionValues,
} from '@/domain/inspection/form'
import { STEPS } from '@/domain/inspection/steps'
import { formPhotoOf } from '@/domain/inspection/visitFields'
import { useSave } from '@/hooks/useSave'
import { useSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { editedInspection } from '@/services/writes/inspectionWrites'
import { GloveGutters } from './GloveGutters'
import type { InspectionPageProps } from './RouteInspection'
import { StepFields } from './StepFields'
import { usePhotosUntilSaved } from './useAddedPhotos'

const DATE_FIRST = ['when', ...STEPS.filter(step => step !== 'when')] as const

export function EditInspectionPage({
  hive,
  inspection,
  history,
}: InspectionPageProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const settings = useSettings()
  // What the fields were filled from, whatever a sync brings while they are open.
  const [{ units, photos }] = useState(() => ({
    units: settings.units,
    photos: photosOf(inspection.id, history),
  }))
  const { data } = inspection
  const { form, changesIn } = useEditForm(
    inspectionFormSchema(data, units),
    typedInspection(data, units, photos.map(formPhotoOf)),
  )
  const parent = `/hive/${hive.id}/inspection/${inspection.id}` as const

  const keepPhotos = usePhotosUntilSaved(form, photos)

  async function submit(values: InspectionValues): Promise<void> {
    keepPhotos()
    const findings = changesIn(values, all => all.findings)
    await save(editedInspection(inspection, photos, { ...values, findings }))
    goBack(parent)
  }

  return (
    <FormPage title={t('inspection.edit')} parent={parent} form={form} onSubmit={submit}>
      <GloveGutters gap={space.md}>
        {DATE_FIRST.map(step => (
          <Fragment key={step}>
            {step === 'queen' && <AppText variant="title">{t('inspection.step.queen')}</AppText>}
            <StepFields form={form} step={step} units={units} />
          </Fragment>
        ))}
      </GloveGutters>
    </FormPage>
  )
}
