import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckEntry, DecimalEntry, NotesEntry } from '@/components/forms'
import { space } from '@/constants/theme'
import type { Step } from '@/domain/inspection/steps'
import type { Units } from '@/domain/records/settings'
import { unitSymbol } from '@/domain/display/units'
import { DiseaseEntry } from './DiseaseEntry'
import { EggsEntry } from './EggsEntry'
import type { InspectionEntryProps } from './inspectionForm'
import { MitesEntry } from './MitesEntry'
import { MomentEntry } from './MomentEntry'
import { PhotosEntry } from './PhotosEntry'
import { QueenEntry } from './QueenEntry'
import { RatingEntry } from './RatingEntry'

interface StepFieldsProps extends InspectionEntryProps {
  step: Step
  units: Units
}

/** One step's fields, for the stepped form and the edit form alike. */
export function StepFields({ form, step, units }: StepFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  const help = t('inspection.optional')
  const fields: Record<Step, ReactElement> = {
    queen: <QueenEntry form={form} />,
    broodPattern: (
      <>
        <RatingEntry form={form} scale="broodPattern" />
        <EggsEntry form={form} />
      </>
    ),
    temperament: <RatingEntry form={form} scale="temperament" />,
    bees: (
      <>
        <RatingEntry form={form} scale="strength" />
        <DecimalEntry
          control={control}
          name="framesBees"
          label={t('inspection.framesBees')}
          help={help}
        />
      </>
    ),
    broodFrames: (
      <DecimalEntry
        control={control}
        name="broodFrames"
        label={t('inspection.step.broodFrames')}
        help={help}
      />
    ),
    stores: (
      <DecimalEntry
        control={control}
        name="storesKg"
        label={t('inspection.storesIn', { unit: unitSymbol('weight', units) })}
        help={help}
      />
    ),
    mites: (
      <>
        <MitesEntry form={form} />
        <DecimalEntry control={control} name="miteDropPerDay" label={t('mites.drop')} />
      </>
    ),
    disease: <DiseaseEntry form={form} />,
    notes: (
      <>
        <NotesEntry
          control={control}
          name="notes"
          label={t('common.notes')}
          help={t('inspection.dictate')}
        />
        <CheckEntry control={control} name="checkNextVisit" label={t('flag.checkNextVisit')} />
      </>
    ),
    photos: <PhotosEntry form={form} />,
    when: <MomentEntry form={form} />,
  }
  // Keyed, so that no field carries its state into the next step's.
  return (
    <View key={step} style={styles.step}>
      {fields[step]}
    </View>
  )
}

const styles = StyleSheet.create({ step: { gap: space.sm } })
