import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { HarvestPage } from '@/components/features/harvests/HarvestPage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function NewHarvest(): ReactElement {
  const { batchId } = useLocalSearchParams<{ batchId?: string }>()
  const hive = useRouteHive()
  return hive ? <HarvestPage hives={[hive]} batchId={batchId} /> : <MissingPage />
}
