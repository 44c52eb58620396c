import { router } from 'expo-router'
import type { Destination } from '@/domain/reminders/reminders'

export function openDestination({ hiveId, apiaryId, winter }: Destination): void {
  if (hiveId) router.push(`/hive/${hiveId}`)
  else if (apiaryId && winter) router.push(`/winter/${apiaryId}`)
  else router.push(apiaryId ? `/apiary/${apiaryId}` : '/reminders')
}
