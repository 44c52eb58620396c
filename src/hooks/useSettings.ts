import type { RecordOf } from '@/domain/records/record'
import { SETTINGS_ID, type Settings } from '@/domain/records/settings'
import { startingSettings } from '@/lib/startingSettings'
import { deviceDefaults } from '@/services/device/locale'
import { settingsRecordOf } from '@/services/logbook/coreRecords'
import { editedRecord, sharedRecord } from '@/services/writes/recordWrites'
import { useLogbook } from './useLogbook'

export function useSettings(): Settings {
  return useLogbook(settingsRecordOf)?.data ?? deviceDefaults
}

/** Builds the settings record with these changes, ready to be saved. */
export function useRevisedSettings(): (changes: Partial<Settings>) => RecordOf<'settings'> {
  const current = useLogbook(settingsRecordOf)
  return changes =>
    current
      ? editedRecord(current, changes)
      : sharedRecord('settings', SETTINGS_ID, startingSettings(), changes)
}
