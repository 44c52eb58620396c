import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CheckEntry, DecimalEntry, NotesEntry } from '@/components/forms'
import { space } from '@/constants/theme'
import type { Step } from '@/domain/inspection/steps'
import type { Inspection } from '@/domain/records/inspection'
import type { Units } from '@/domain/records/settings'
import { unitSymbol } from '@/domain/display/units'
import { useTranslation } from '@/hooks/useTranslation'
import { ColonySizeEntry } from './ColonySizeEntry'
import { CountsEntry, type Count } from './CountsEntry'
import { DiseaseEntry } from './DiseaseEntry'
import { EggsEntry } from './EggsEntry'
import type { InspectionEntryProps } from './inspectionForm'
import { LastTime, type Earlier } from './LastTime'
import { MitesEntry } from './MitesEntry'
import { MomentEntry } from './MomentEntry'
import { PhotosEntry } from './PhotosEntry'
import { QueenEntry } from './QueenEntry'
import { RatingEntry, type Scale } from './RatingEntry'

interface StepFieldsProps extends InspectionEntryProps {
  step: Step
  units: Units
  /** Given at the hive, where numbers go in by keypad. An edit is made indoors. */
  atHive?: { earlier: Earlier; opensKeypad: boolean }
}

/** One step's fields, for the stepped form and the edit form alike. */
export function StepFields({ form, step, units, atHive }: StepFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  const lastTime = (field: keyof Inspection): ReactElement | undefined =>
    atHive && <LastTime earlier={atHive.earlier} fields={[field]} />
  const lastRating = (scale: Scale): number | undefined =>
    atHive?.earlier.find(data => data[scale])?.[scale] ?? undefined
  const rating = (scale: Scale): ReactElement => (
    <RatingEntry form={form} scale={scale} previous={lastRating(scale)} />
  )
  const numbers = (...counts: [Count, ...Count[]]): ReactElement =>
    atHive ? (
      <CountsEntry
        form={form}
        counts={counts}
        earlier={atHive.earlier}
        startsOpen={atHive.opensKeypad}
      />
    ) : (
      <DecimalEntry control={control} {...counts[0]} help={t('inspection.optional')} />
    )
  const frames = { name: 'framesBees', label: t('inspection.framesBees') } as const
  const drop = { name: 'miteDropPerDay', label: t('mites.drop') } as const
  const fields: Record<Step, ReactElement> = {
    queen: (
      <>
        <QueenEntry form={form}>{lastTime('queenStatus')}</QueenEntry>
        {lastTime('swarmCells')}
      </>
    ),
    broodPattern: (
      <>
        {rating('broodPattern')}
        {lastTime('broodPattern')}
        <EggsEntry form={form} />
        {lastTime('eggsSeen')}
      </>
    ),
    temperament: (
      <>
        {rating('temperament')}
        {lastTime('temperament')}
      </>
    ),
    bees: atHive ? (
      <ColonySizeEntry
        form={form}
        frames={frames}
        earlier={atHive.earlier}
        previous={lastRating('strength')}
      />
    ) : (
      <>
        {rating('strength')}
        {numbers(frames)}
      </>
    ),
    broodFrames: numbers({ name: 'broodFrames', label: t('inspection.step.broodFrames') }),
    stores: numbers({
      name: 'storesKg',
      label: t('inspection.storesIn', { unit: unitSymbol('weight', units) }),
    }),
    mites: atHive ? (
      numbers(
        { name: 'miteCount', label: t('mites.count') },
        { name: 'sampleBees', label: t('mites.sample') },
        drop,
      )
    ) : (
      <>
        <MitesEntry form={form} />
        {numbers(drop)}
      </>
    ),
    disease: (
      <>
        <DiseaseEntry form={form} />
        {lastTime('diseaseSigns')}
      </>
    ),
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
