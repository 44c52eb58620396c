import { useState, type ReactElement } from 'react'
import { ChoiceEntry, FormPage, useSchemaForm } from '@/components/forms'
import { moveFormSchema, type HivesMove } from '@/domain/hives/hiveForm'
import { hivesForListing, isActive } from '@/domain/hives/hiveIndex'
import { typedMoment } from '@/domain/inspection/visitFields'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useStableIds } from '@/hooks/useStableIds'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { hivePartition } from '@/services/logbook/partitionNames'
import { paced } from '@/services/pacing'
import { newActions } from '@/services/writes/workWrites'
import { apiaryOptions } from '../apiaries/apiaryOptions'
import { MomentEntry } from '../inspections/MomentEntry'
import { HivesEntry } from './HivesEntry'

export function MoveHivesPage({ apiaryId: fromId }: { apiaryId: string }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const hiveIndex = useHiveIndex()
  const hives = hivesForListing(hiveIndex, fromId).filter(isActive)
  const { logbook } = useSession()
  const idFor = useStableIds()
  const [now] = useState(() => new Date().toISOString())
  const form = useSchemaForm(moveFormSchema(now), {
    hiveIds: hives.map(({ id }) => id),
    apiaryId: '',
    ...typedMoment(now),
  })
  const parent = `/apiary/${fromId}` as const

  async function submit({ hiveIds, apiaryId, at }: HivesMove): Promise<void> {
    const { summaries } = logbook.state.getState()
    const movedBefore = hiveIds.filter(id => summaries.get(id)?.itinerary.moves)
    const history = await logbook.read(movedBefore.map(hivePartition))
    const move = { kind: 'moved', at, toApiaryId: apiaryId } as const
    await save(await paced(newActions(hiveIds, move, { hiveIndex, history }, idFor)))
    goBack(parent)
  }

  return (
    <FormPage title={t('apiaryDetail.move')} parent={parent} form={form} onSubmit={submit}>
      <HivesEntry control={form.control} name="hiveIds" hives={hives} />
      <ChoiceEntry
        control={form.control}
        name="apiaryId"
        label={t('apiaryDetail.moveTarget')}
        help={t('apiaryDetail.moveNote')}
        options={apiaryOptions(hiveIndex).filter(({ value }) => value !== fromId)}
      />
      <MomentEntry form={form} />
    </FormPage>
  )
}
