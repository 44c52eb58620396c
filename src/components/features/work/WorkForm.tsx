import type { Href } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormPage, NotesEntry, useEditForm } from '@/components/forms'
import { AppText, DeleteButton } from '@/components/ui'
import { photosOf } from '@/domain/attachments/photos'
import { formPhotoOf } from '@/domain/inspection/visitFields'
import { finished, type Steps } from '@/domain/lists/steps'
import type { AnyRecord } from '@/domain/records/record'
import type { ActionRecord } from '@/domain/work/actions'
import { hivesGained, type Story } from '@/domain/work/effects'
import {
  typedWork,
  workFormSchema,
  type WorkFormSource,
  type WorkValues,
} from '@/domain/work/workForm'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useSettings } from '@/hooks/useSettings'
import { useStableIds } from '@/hooks/useStableIds'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { paced } from '@/services/pacing'
import { savedWork } from '@/services/writes/workFormWrites'
import { deletedAction } from '@/services/writes/workWrites'
import { HivesEntry } from '../hives/HivesEntry'
import { MomentEntry } from '../inspections/MomentEntry'
import { PhotosEntry } from '../inspections/PhotosEntry'
import { usePhotosUntilSaved } from '../inspections/useAddedPhotos'
import { DetailFields } from './DetailFields'
import { KindEntry } from './KindEntry'

interface WorkFormProps extends Pick<WorkFormSource, 'hives' | 'history' | 'action'> {
  parent: Href
}

/** Adds an action to one hive or to many, or edits and deletes one. */
export function WorkForm({ hives, history, action, parent }: WorkFormProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const idFor = useStableIds()
  const { logbook } = useSession()
  const { mayAddHives } = usePlanGate()
  const settings = useSettings()
  const hiveIndex = useHiveIndex()
  // What the fields were filled from, whatever a sync brings while they are open.
  const [{ now, units, photos, lastFeeds }] = useState(() => ({
    now: new Date().toISOString(),
    units: settings.units,
    photos: action ? photosOf(action.id, history) : [],
    lastFeeds: hives.flatMap(
      ({ id }) => logbook.state.getState().summaries.get(id)?.work.feed?.last ?? [],
    ),
  }))
  const source = { hives, hiveIndex, history, action, now, units }
  const offers = { lastFeeds, hiveWord: t('hive.defaultName'), photos: photos.map(formPhotoOf) }
  const { form, changesIn } = useEditForm(workFormSchema(source), typedWork(source, offers))
  const { control } = form
  const kind = useWatch({ control, name: 'kind' })
  const keepPhotos = usePhotosUntilSaved(form, photos)

  const story = (): Story => ({ ...source, summaries: logbook.state.getState().summaries })
  function recordsOf(values: WorkValues): Steps<AnyRecord[]> {
    const edit = action && { action, photos, changes: changesIn(values, ({ work }) => work) }
    return savedWork(values, story(), idFor, edit)
  }
  function fitsPlan(records: readonly AnyRecord[]): boolean {
    const gained = hivesGained(hiveIndex, records)
    return gained <= 0 || mayAddHives(gained)
  }
  async function submit(values: WorkValues): Promise<void> {
    keepPhotos()
    await save(await paced(recordsOf(values)))
    goBack(parent)
  }
  async function remove(stored: ActionRecord): Promise<void> {
    const records = deletedAction(stored, story())
    if (!fitsPlan(records)) return
    form.reset()
    await save(records, t('work.deleted'))
    goBack(parent)
  }

  return (
    <FormPage
      title={t(action ? 'work.edit' : 'work.record')}
      parent={parent}
      form={form}
      allows={values => hives.length > 1 || fitsPlan(finished(recordsOf(values)))}
      onSubmit={submit}
    >
      {hives.length > 1 ? (
        <HivesEntry control={control} name="hiveIds" hives={hives} />
      ) : (
        <AppText variant="title">{hives[0].data.name}</AppText>
      )}
      <KindEntry form={form} source={source} />
      {kind && (
        <>
          <DetailFields form={form} source={source} />
          <MomentEntry form={form} />
          <NotesEntry control={control} name="notes" label={t('common.notes')} />
          {hives.length === 1 && <PhotosEntry form={form} />}
        </>
      )}
      {action && (
        <DeleteButton
          label={t('work.delete')}
          title={t('work.delete')}
          text={t('work.deleteText')}
          onConfirm={() => remove(action)}
        />
      )}
    </FormPage>
  )
}
