import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { DayEntry, DecimalEntry, FormPage, TextEntry, useEditForm } from '@/components/forms'
import { AppText, Banner, Button, DeleteButton } from '@/components/ui'
import { headingOf, type NumberedBatch } from '@/domain/harvests/batches'
import {
  confirmationOf,
  harvestFormSchema,
  isTooMoist,
  MOISTURE_LIMITS,
  startOfNext,
  typedHarvest,
  type HarvestValues,
} from '@/domain/harvests/harvestForm'
import { confirmedWarnings } from '@/domain/harvests/warnings'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { unitSymbol } from '@/domain/display/units'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { apiaryNameOf } from '@/domain/work/place'
import { useBatchTitle } from '@/hooks/useBatchNames'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useStableIds } from '@/hooks/useStableIds'
import { useOverview } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { paced } from '@/services/pacing'
import { editedHarvest, newHarvests } from '@/services/writes/harvestWrites'
import { deletedRecord } from '@/services/writes/recordWrites'
import { BatchEntry } from '../batches/BatchEntry'
import { HivesEntry } from '../hives/HivesEntry'
import { ProGate } from '../plans/ProGate'
import { WithdrawalCheck } from './WithdrawalCheck'

/** One hive, or those of an apiary whose honey was weighed together. */
export type HarvestedHives = readonly [HiveRecord, ...HiveRecord[]]

interface HarvestFormProps {
  hives: HarvestedHives
  harvest?: RecordOf<'harvest'>
  /** Those hives' treatments and harvests. */
  history: readonly AnyRecord[]
  batches: readonly NumberedBatch[]
  /** The id of the batch that a new harvest joins. */
  joining?: string
}

export function HarvestForm(props: HarvestFormProps): ReactElement {
  const { hives, harvest, history, batches, joining } = props
  const { t } = useTranslation()
  const save = useSave()
  const idFor = useStableIds()
  const today = useToday()
  const { mayUsePro } = usePlanGate()
  const titleOf = useBatchTitle()
  const places = useOverview()
  // A sync must neither turn typed kilograms into pounds nor change what a new harvest began with.
  const [{ units, start }] = useState(() => ({
    units: places.settings.units,
    start: joining ? startOfNext(joining, headingOf(places, joining)) : { at: today },
  }))
  const [hive] = hives
  const several = hives.length > 1
  const batch = batches.find(({ record }) => record.id === harvest?.data.batchId)
  const parent = several ? '/harvests' : (`/hive/${hive.id}` as const)

  const { form, changesIn } = useEditForm(harvestFormSchema(units, history, harvest?.data), {
    ...typedHarvest(harvest?.data ?? start, units, today),
    hiveIds: hives.map(({ id }) => id),
    confirmed: (harvest ? confirmedWarnings(harvest, batch?.record) : []).map(warning =>
      confirmationOf(warning.treatmentId, warning.at),
    ),
  })
  const { control } = form
  const [at, moisture, type] = useWatch({ control, name: ['at', 'moisturePct', 'honeyType'] })
  const placed = harvest?.data.at === at ? harvest.data : { hiveId: hive.id }
  const apiaryName = apiaryNameOf(places, placed, at || today)

  async function store(record: RecordOf<'harvest'>): Promise<void> {
    await save([record])
    goBack(parent)
  }

  async function submit(values: HarvestValues): Promise<void> {
    if (harvest) return store(editedHarvest(harvest, changesIn(values), { places, history }))
    const { batchId, records } = await paced(newHarvests(values, { places, history }, idFor))
    await save(records)
    if (batchId === joining) goBack(`/batch/${batchId}`)
    else router.replace(`/batch/${batchId}`)
  }

  return (
    <FormPage
      title={t(harvest ? 'harvest.edit' : 'harvest.add')}
      parent={parent}
      form={form}
      allows={() => !!harvest || mayUsePro('harvests')}
      onSubmit={submit}
    >
      <ProGate feature="harvests" hasRecords={!!harvest}>
        <AppText variant="title">
          {[!several && hive.data.name, apiaryName].filter(Boolean).join(' · ')}
        </AppText>
        {several && <HivesEntry control={control} name="hiveIds" hives={hives} />}
        <DayEntry
          control={control}
          name="at"
          label={t('common.date')}
          help={at > today ? t('harvest.futureDate') : undefined}
        />
        <WithdrawalCheck control={control} history={history} />
        <DecimalEntry
          control={control}
          name="weightKg"
          label={t('harvest.weight', { unit: unitSymbol('weight', units) })}
          help={several ? t('harvest.sharedHelp') : undefined}
        />
        <TextEntry
          control={control}
          name="honeyType"
          label={t('harvest.honeyType')}
          help={t('harvest.honeyTypeHelp')}
        />
        <DecimalEntry control={control} name="moisturePct" label={t('harvest.moisture')} />
        {isTooMoist(moisture, type, t('harvest.heatherWords')) && (
          <Banner tone="warning" text={t('harvest.tooMoist', MOISTURE_LIMITS)} />
        )}
        <BatchEntry
          control={control}
          name="batchId"
          batches={batches}
          blankLabel={t('batch.new')}
        />
        {batch && (
          <Button
            look="secondary"
            icon="qrcode"
            label={titleOf(batch.issued?.number)}
            onPress={() => router.push(`/batch/${batch.record.id}`)}
          />
        )}
        {harvest && (
          <DeleteButton
            title={t('harvest.deleteTitle')}
            text={t('harvest.deleteText')}
            onConfirm={() => store(deletedRecord(harvest))}
          />
        )}
      </ProGate>
    </FormPage>
  )
}
