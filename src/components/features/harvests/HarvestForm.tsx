import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  ChoiceEntry,
  DayEntry,
  DecimalEntry,
  FormPage,
  TextEntry,
  useEditForm,
} from '@/components/forms'
import { AppText, Banner, Button, DeleteButton } from '@/components/ui'
import type { NumberedBatch } from '@/domain/harvests/batches'
import {
  confirmationOf,
  harvestFormSchema,
  isTooMoist,
  MOISTURE_LIMITS,
  startOfNext,
  typedHarvest,
  type HarvestValues,
} from '@/domain/harvests/harvestForm'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { unitSymbol } from '@/domain/display/units'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { apiaryNameOf, apiaryNote } from '@/domain/work/place'
import { useBatchNames } from '@/hooks/useBatchNames'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useSettings } from '@/hooks/useSettings'
import { useOverview } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { goBack } from '@/lib/navigation'
import { deletedHarvest, savedHarvest } from '@/services/writes/harvestWrites'
import { ProGate } from '../plans/ProGate'
import { WithdrawalCheck } from './WithdrawalCheck'

interface HarvestFormProps {
  hive: HiveRecord
  harvest?: RecordOf<'harvest'>
  history: readonly AnyRecord[]
  batches: readonly NumberedBatch[]
  joining?: RecordOf<'batch'>
}

export function HarvestForm(props: HarvestFormProps): ReactElement {
  const { hive, harvest, history, batches, joining } = props
  const { t } = useTranslation()
  const save = useSave()
  const today = useToday()
  const { units } = useSettings()
  const { mayUsePro } = usePlanGate()
  const names = useBatchNames()
  const places = useOverview()
  const records = batches.map(({ record }) => record)
  const batch = batches.find(({ record }) => record.id === harvest?.data.batchId)
  const parent = `/hive/${hive.id}` as const

  const { form } = useEditForm(harvestFormSchema(units, history, harvest?.data), {
    ...typedHarvest(harvest?.data ?? (joining && startOfNext(joining)), units, today),
    confirmed: (batch?.record.data.warnings ?? [])
      .filter(({ harvestId }) => harvestId === harvest?.id)
      .map(({ treatmentId, at }) => confirmationOf(treatmentId, at)),
  })
  const { control } = form
  const [at, moisture, type] = useWatch({ control, name: ['at', 'moisturePct', 'honeyType'] })
  const placed = harvest?.data.at === at ? harvest.data : { hiveId: hive.id }
  const apiaryName = apiaryNameOf(places, placed, at || today)

  async function submit({ confirmed: _confirmed, ...values }: HarvestValues): Promise<void> {
    const data = {
      hiveId: hive.id,
      hiveName: hive.data.name,
      ...harvest?.data,
      ...(values.at !== harvest?.data.at && apiaryNote(places, hive.id, values.at)),
      ...values,
    }
    const saved = savedHarvest({ data, previous: harvest, history, batches: records })
    await save(saved)
    const { batchId } = saved[0].data
    if (harvest) goBack(parent)
    else if (batchId === joining?.id) goBack(`/batch/${batchId}`)
    else router.replace(`/batch/${batchId}`)
  }

  async function remove(record: RecordOf<'harvest'>): Promise<void> {
    await save(deletedHarvest(record, records))
    goBack(parent)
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
          {[hive.data.name, apiaryName].filter(Boolean).join(' · ')}
        </AppText>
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
        <ChoiceEntry
          control={control}
          name="batchId"
          label={t('batch.name')}
          options={[
            { value: '', label: t('batch.new') },
            ...names.options(batches, batch?.record.id ?? joining?.id),
          ]}
        />
        {batch && (
          <Button
            look="secondary"
            icon="qrcode"
            label={names.title(batch.issued?.number)}
            onPress={() => router.push(`/batch/${batch.record.id}`)}
          />
        )}
        {harvest && (
          <DeleteButton
            title={t('harvest.deleteTitle')}
            text={t('harvest.deleteText')}
            onConfirm={() => remove(harvest)}
          />
        )}
      </ProGate>
    </FormPage>
  )
}
