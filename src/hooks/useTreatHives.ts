import { mapInSteps } from '@/domain/lists/steps'
import type { TreatmentValues } from '@/domain/treatments/treatmentForm'
import { apiaryNote } from '@/domain/work/place'
import { placesOf } from '@/services/logbook/places'
import { paced } from '@/services/pacing'
import { newRecord } from '@/services/writes/recordWrites'
import { askForNotifications } from '@/background/reminders/followReminders'
import { useSave } from './useSave'
import { useSession } from './useSession'
import { useStableIds } from './useStableIds'

/** Saves one treatment for each chosen hive. */
export function useTreatHives(): (values: TreatmentValues) => Promise<void> {
  const { logbook } = useSession()
  const save = useSave()
  const idFor = useStableIds()
  return async ({ hiveIds, ...treatment }) => {
    const places = placesOf(logbook.state.getState())
    const groupId = hiveIds.length > 1 ? idFor('group') : undefined
    const steps = mapInSteps(hiveIds, hiveId => {
      const hiveName = places.hiveIndex.hiveById.get(hiveId)?.data.name
      const apiary = apiaryNote(places, hiveId, treatment.startAt)
      return newRecord(
        'treatment',
        { ...treatment, hiveId, hiveName, ...apiary, groupId },
        { id: idFor(hiveId) },
      )
    })
    await save(await paced(steps))
    // The moment at which a reminder is plainly of use.
    void askForNotifications(logbook)
  }
}
