import { standingPhase, withheldThrough } from '@/domain/treatments/summary'
import { useHiveSummary } from './useLogbook'
import { useToday } from './useToday'
import { useWording } from './useWording'

/** A few words for Quick Log's brief while the hive is in treatment or withdrawal. */
export function useTreatmentNote(hiveId: string): string | null {
  const { t, formats } = useWording()
  const today = useToday()
  const windows = useHiveSummary(hiveId)?.treatments ?? []
  if (standingPhase(windows, today) === 'treating') return t('treatment.phase.treating')
  const lastDay = withheldThrough(windows, today)
  return lastDay && t('treatment.withdrawalThrough', { day: formats.day(lastDay) })
}
