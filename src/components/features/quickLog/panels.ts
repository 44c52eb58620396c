import type { HiveRecord } from '@/domain/hives/hiveIndex'
import type { QuickSave } from '@/stores/quickLog/quickLogState'

/** What is typed on the keypad. */
export type Count = 'broodFrames' | 'framesBees' | 'miteCount' | 'miteDropPerDay'

export type Panel = 'answers' | 'brief' | 'notes' | 'photo' | 'work' | 'jobs' | 'exceptions' | Count

export interface PanelProps {
  hive: HiveRecord
  panel: Panel
  show: (panel: Panel) => void
  save: () => void
  /** For a panel that saves by itself. */
  onSaved?: (save: QuickSave | 'unchanged') => void
}
