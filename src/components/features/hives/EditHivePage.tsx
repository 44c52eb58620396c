import type { ReactElement } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { ChoiceEntry, FormPage, TextEntry, useEditForm } from '@/components/forms'
import { Figure } from '@/components/ui'
import { hiveEditSchema, typedHive, type HiveValues } from '@/domain/hives/hiveForm'
import { hiveSchema } from '@/domain/records/hive'
import { printedTagCode } from '@/domain/tags/tagCode'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { queenYearOf } from '@/domain/work/queen'
import { useHiveIndex, useHiveSummary } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { hivePartition } from '@/services/logbook/partitionNames'
import { editedHive } from '@/services/writes/hiveWrites'
import { apiaryOptions } from '../apiaries/apiaryOptions'
import { ArchiveWarning } from '../plans/ArchiveWarning'
import { PrintTagsButton } from '../scan/PrintTagsButton'
import { HiveDetailEntries } from './HiveDetailEntries'

export function EditHivePage({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const hiveIndex = useHiveIndex()
  const { mayAddHives } = usePlanGate()
  const { logbook } = useSession()
  const summary = useHiveSummary(hive.id)
  const queenYear = queenYearOf(hive.data, summary?.work)
  const { form, changesIn } = useEditForm(
    hiveEditSchema(hiveIndex, hive.id),
    typedHive({ ...hive.data, queenYear }),
  )
  const { control } = form
  const { isDirty } = useFormState({ control })
  const isRetiring = useWatch({ control, name: 'status' }) !== 'active' && isActive(hive)
  const apiary = hiveIndex.apiaryById.get(hive.data.apiaryId)

  async function submit(values: HiveValues): Promise<void> {
    const changes = changesIn(values)
    const history = 'queenYear' in changes ? await logbook.read([hivePartition(hive.id)]) : []
    await save(editedHive(hive, changes, history, summary))
    goBack(`/hive/${hive.id}`)
  }

  return (
    <FormPage
      title={t('hiveDetail.edit')}
      parent={`/hive/${hive.id}`}
      form={form}
      allows={({ status }) => status !== 'active' || isActive(hive) || mayAddHives(1)}
      onSubmit={submit}
    >
      <TextEntry control={control} name="name" label={t('hive.name')} autoCapitalize="words" />
      <ChoiceEntry
        control={control}
        name="apiaryId"
        label={t('hiveDetail.apiary')}
        help={t('hiveDetail.apiaryHelp')}
        options={apiaryOptions(hiveIndex)}
      />
      <ChoiceEntry
        control={control}
        name="status"
        label={t('hiveDetail.status')}
        help={t('hiveDetail.statusHelp')}
        options={hiveSchema.shape.status.options.map(value => ({
          value,
          label: t(`hive.status.${value}`),
        }))}
      />
      {isRetiring && <ArchiveWarning />}
      <HiveDetailEntries control={control} />
      <Figure name={t('hiveDetail.tagCode')} value={printedTagCode(hive.data.qrCode)} />
      {/* A tag shows the saved name and apiary. */}
      {apiary && !isDirty && <PrintTagsButton apiary={apiary} hives={[hive]} />}
    </FormPage>
  )
}
