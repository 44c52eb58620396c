import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AbsentPage } from '@/components/ui'
import type { ApiaryRecord } from '@/domain/hives/yards'
import { useWinter } from '@/hooks/useWinter'
import { TaskFormPage } from './TaskFormPage'

export function TaskPage({
  apiary,
  taskId,
}: {
  apiary: ApiaryRecord
  taskId?: string
}): ReactElement {
  const { t } = useTranslation()
  const { shelf, winterOf } = useWinter()
  const winter = winterOf(apiary)
  const task = winter.tasks.find(({ id }) => id === taskId)
  if (shelf.status !== 'ready' || (taskId && !task)) {
    return <AbsentPage title={t(taskId ? 'winter.editTask' : 'winter.addTask')} shelf={shelf} />
  }
  return <TaskFormPage winter={winter} task={task} />
}
