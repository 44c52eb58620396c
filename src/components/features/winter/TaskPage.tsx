import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useTranslation } from '@/hooks/useTranslation'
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
  const { partition, winterOf } = useWinter()
  const winter = winterOf(apiary)
  const task = winter.tasks.find(({ id }) => id === taskId)
  if (partition.status !== 'ready' || (taskId && !task)) {
    return (
      <MissingPage title={t(taskId ? 'winter.editTask' : 'winter.addTask')} partition={partition} />
    )
  }
  return <TaskFormPage winter={winter} task={task} />
}
