import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { activeHives } from '@/domain/hives/hiveIndex'
import { sortByName } from '@/domain/lists/naturalOrder'
import { useHiveIndex } from '@/hooks/useLogbook'
import { HarvestPage } from './HarvestPage'

export function ApiaryHarvestPage({ apiaryId }: { apiaryId: string }): ReactElement {
  const { batchId } = useLocalSearchParams<{ batchId?: string }>()
  const hiveIndex = useHiveIndex()
  // Kept, because reading a hive that a sync adds would take the form away meanwhile.
  const [[first, ...others]] = useState(() => sortByName(activeHives(hiveIndex, apiaryId)))
  return first ? <HarvestPage hives={[first, ...others]} batchId={batchId} /> : <MissingPage />
}
