import type { HiveRecord } from '@/domain/hives/hiveIndex'

export type Panel = 'answers' | 'notes' | 'photo' | 'exceptions' | 'mites'

export interface PanelProps {
  hive: HiveRecord
  show: (panel: Panel) => void
  save: () => void
}
