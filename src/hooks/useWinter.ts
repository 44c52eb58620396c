import { checklistOf, checklistsByApiary, type Checklist } from '@/domain/winter/checklist'
import { winterCountdown, type WinterCountdown } from '@/domain/winter/countdown'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useSettings } from './useSettings'
import { useTypePartition, type PartitionView } from './usePartition'
import { useToday } from './useToday'
import { useTranslation } from './useTranslation'

export interface ApiaryWinter extends WinterCountdown, Checklist {
  apiaryId: string
}

interface WinterView {
  partition: PartitionView
  /** Its checklist is right once the partition is ready. */
  winterOf: (apiary: ApiaryRecord) => ApiaryWinter
}

export function useWinter(): WinterView {
  const { t } = useTranslation()
  const settings = useSettings()
  const today = useToday()
  const partition = useTypePartition('checklistItem')
  const byApiary = checklistsByApiary(partition.records)
  function winterOf(apiary: ApiaryRecord): ApiaryWinter {
    const winter = { apiaryId: apiary.id, ...winterCountdown(apiary, settings, today) }
    const records = byApiary.get(apiary.id) ?? []
    return { ...winter, ...checklistOf(winter, records, task => t(`winter.task.${task}`)) }
  }
  return { partition, winterOf }
}
