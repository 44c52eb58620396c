import { useShallow } from 'zustand/react/shallow'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { warningsOf, type Outlook } from '@/domain/warnings/warnings'
import { warningText, type WarningText } from '@/lib/warningText'
import { placesOf } from '@/services/logbook/places'
import { useHiveIndex, useLogbook } from './useLogbook'
import { useSettings } from './useSettings'
import { useSummaries } from './useSummaries'
import { useToday } from './useToday'
import { useWording } from './useWording'

/** For screens that judge many hives. It changes with every save, so rows use `useWarnings`. */
export function useOutlook(): Outlook {
  return {
    hiveIndex: useHiveIndex(),
    summaries: useSummaries(),
    settings: useSettings(),
    today: useToday(),
  }
}

/** One hive's early warnings, in words. */
export function useWarnings(hive: HiveRecord): WarningText[] {
  const { t, formats } = useWording()
  const settings = useSettings()
  const today = useToday()
  return useLogbook(
    useShallow(state => warningsOf(hive, { ...placesOf(state), settings, today })),
  ).map(warning => warningText(warning, today, { t, formats }))
}
