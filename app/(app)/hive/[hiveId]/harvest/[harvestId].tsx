import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { HarvestPage } from '@/components/features/harvests/HarvestPage'
import { MissingPage } from '@/components/ui'
import { useHiveIndex } from '@/hooks/useLogbook'

/** A deleted hive's harvests stay in their batches, so they stay editable. */
export default function EditHarvest(): ReactElement {
  const { hiveId, harvestId } = useLocalSearchParams<{ hiveId: string; harvestId: string }>()
  const hive = useHiveIndex().hiveById.get(hiveId)
  return hive ? <HarvestPage hives={[hive]} harvestId={harvestId} /> : <MissingPage />
}
