import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { askForNotifications } from '@/background/reminders/followReminders'
import {
  CheckEntry,
  ChoiceEntry,
  DayEntry,
  FormPage,
  TextEntry,
  useEditForm,
} from '@/components/forms'
import { AppText, DeleteButton } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { JOB_KINDS } from '@/domain/records/work'
import { jobFormSchema, typedJob, type JobValues } from '@/domain/work/jobForm'
import type { JobRecord } from '@/domain/work/jobs'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { useSession } from '@/hooks/useSession'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord } from '@/services/writes/recordWrites'
import { editedJob, newJob } from '@/services/writes/workWrites'

export function JobForm({ hive, job }: { hive: HiveRecord; job?: JobRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { logbook } = useSession()
  const standing = useHiveSummary(hive.id)?.work.jobs ?? []
  const isDone = !!job && !standing.some(({ id }) => id === job.id)
  const { form, changesIn } = useEditForm(jobFormSchema, typedJob(job?.data, isDone, useToday()))
  const { control } = form
  const dated = useWatch({ control, name: 'dated' })
  const parent = `/hive/${hive.id}` as const

  async function store(record: JobRecord): Promise<void> {
    await save([record])
    goBack(parent)
  }
  async function submit(values: JobValues): Promise<void> {
    const { kind, text, dueOn } = values
    await store(
      job ? editedJob(job, changesIn(values)) : newJob({ hiveId: hive.id, kind, text, dueOn }),
    )
    if (dueOn) void askForNotifications(logbook)
  }

  return (
    <FormPage title={t(job ? 'job.edit' : 'job.add')} parent={parent} form={form} onSubmit={submit}>
      <AppText variant="title">{hive.data.name}</AppText>
      <ChoiceEntry
        control={control}
        name="kind"
        label={t('job.name')}
        options={[
          ...JOB_KINDS.map(value => ({ value, label: t(`job.kind.${value}`) })),
          { value: null, label: t('job.somethingElse') },
        ]}
      />
      <TextEntry control={control} name="text" label={t('job.text')} />
      <CheckEntry control={control} name="dated" label={t('job.dated')} />
      {dated && <DayEntry control={control} name="dueOn" label={t('common.date')} />}
      {isDone && <CheckEntry control={control} name="done" label={t('job.done')} />}
      {job && (
        <DeleteButton
          label={t('job.delete')}
          title={t('job.delete')}
          text={t('job.deleteText')}
          onConfirm={() => store(deletedRecord(job))}
        />
      )}
    </FormPage>
  )
}
