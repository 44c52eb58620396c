import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { TaskPage } from '@/components/features/winter/TaskPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function WinterTask(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>()
  const apiary = useRouteApiary()
  return apiary ? <TaskPage apiary={apiary} taskId={taskId} /> : <MissingPage />
}
