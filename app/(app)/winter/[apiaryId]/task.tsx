import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { TaskFormPage } from '@/components/features/winter/TaskFormPage'
import { MissingPage, ShelfStatus } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'
import { useWinter } from '@/hooks/useWinter'

export default function WinterTaskForm(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>()
  const apiary = useRouteApiary()
  const { shelf, winterOf } = useWinter()
  const winter = apiary && winterOf(apiary)
  const task = winter?.tasks.find(({ id }) => id === taskId)
  return (
    <ShelfStatus shelf={shelf}>
      {winter && (task || !taskId) ? <TaskFormPage winter={winter} task={task} /> : <MissingPage />}
    </ShelfStatus>
  )
}
