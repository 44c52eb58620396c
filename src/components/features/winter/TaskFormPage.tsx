import type { ReactElement } from 'react'
import { FormPage, TextEntry, useEditForm } from '@/components/forms'
import { DeleteButton } from '@/components/ui'
import type { WinterTask } from '@/domain/winter/checklist'
import { taskFormSchema } from '@/domain/winter/forms'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import type { ApiaryWinter } from '@/hooks/useWinter'
import { goBack } from '@/lib/navigation'
import { newTask, removedTask, rewordedTask } from '@/services/writes/winterWrites'

interface TaskFormPageProps {
  winter: ApiaryWinter
  task?: WinterTask
}

export function TaskFormPage({ winter, task }: TaskFormPageProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { form } = useEditForm(taskFormSchema, { label: task?.label ?? '' })
  const parent = `/winter/${winter.apiaryId}` as const

  async function submit({ label }: { label: string }): Promise<void> {
    await save([task ? rewordedTask(task, winter, label) : newTask(winter, label)])
    goBack(parent)
  }

  async function remove(removed: WinterTask): Promise<void> {
    await save([removedTask(removed, winter)])
    goBack(parent)
  }

  return (
    <FormPage
      title={t(task ? 'winter.editTask' : 'winter.addTask')}
      parent={parent}
      form={form}
      onSubmit={submit}
    >
      <TextEntry
        control={form.control}
        name="label"
        label={t('winter.taskLabel')}
        help={t('winter.taskHelp')}
      />
      {task && (
        <DeleteButton
          label={t('common.remove')}
          confirmLabel={t('common.remove')}
          title={t('winter.removeTitle')}
          text={task.label}
          onConfirm={() => remove(task)}
        />
      )}
    </FormPage>
  )
}
