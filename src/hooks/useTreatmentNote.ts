/** A few words for Quick Log's brief while the hive is in treatment or withdrawal. */
export function useTreatmentNote(_hiveId: string): string | null {
  return null
}
