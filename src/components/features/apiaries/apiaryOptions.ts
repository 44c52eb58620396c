import type { HiveIndex } from '@/domain/hives/hiveIndex'

/** The apiaries to choose from, and the chosen one even if it has been deleted. */
export function apiaryOptions(
  { apiaries, apiaryById, hivesByApiary }: HiveIndex,
  chosenId = '',
): { value: string; label: string }[] {
  const deleted = !hivesByApiary.has(chosenId) && apiaryById.get(chosenId)
  return [...apiaries, ...(deleted ? [deleted] : [])].map(({ id, data }) => ({
    value: id,
    label: data.name,
  }))
}
