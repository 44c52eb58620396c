import { allOfType } from '@/domain/records/record'
import { useSave } from './useSave'
import { useSession } from './useSession'

/** Saves, then frees the files of the photos that the save deleted. */
export function useSaveInspection(): ReturnType<typeof useSave> {
  const save = useSave()
  const { photos } = useSession()
  return async (records, text) => {
    await save(records, text)
    const deleted = allOfType(records, 'photo').filter(({ deletedAt }) => deletedAt)
    // A leftover file costs only space.
    void Promise.allSettled(deleted.map(({ id }) => photos.remove(id)))
  }
}
