import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { LinkRow } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { HiveStanding } from '../scores/HiveStanding'

export function RankedHive({ hive }: { hive: HiveRecord }): ReactElement {
  const { id, data } = hive
  const apiary = useHiveIndex().apiaryById.get(data.apiaryId)
  return (
    <LinkRow
      title={data.name}
      detail={apiary?.data.name}
      onPress={() => router.push(`/hive/${id}`)}
    >
      <HiveStanding hive={hive} />
    </LinkRow>
  )
}
