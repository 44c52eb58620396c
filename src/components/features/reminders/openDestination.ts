import { router } from 'expo-router'
import type { Destination } from '@/domain/reminders/reminders'

export function openDestination({ hiveId, apiaryId }: Destination): void {
  if (hiveId) router.push(`/hive/${hiveId}`)
  else router.push(apiaryId ? `/apiary/${apiaryId}` : '/reminders')
}
