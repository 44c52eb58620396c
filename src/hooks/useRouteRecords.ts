import { useLocalSearchParams } from 'expo-router'
import {
  findLiveApiary,
  findLiveHive,
  type ApiaryRecord,
  type HiveRecord,
} from '@/domain/hives/hiveIndex'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { useLogbook } from './useLogbook'

/** The apiary that the address names in `[apiaryId]`. */
export function useRouteApiary(): ApiaryRecord | undefined {
  const { apiaryId } = useLocalSearchParams<{ apiaryId: string }>()
  return useLogbook(state => findLiveApiary(hiveIndexOf(state), apiaryId))
}

/** The hive that the address names in `[hiveId]`. */
export function useRouteHive(): HiveRecord | undefined {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return useLogbook(state => findLiveHive(hiveIndexOf(state), hiveId))
}
