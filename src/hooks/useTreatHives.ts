import { useRef } from 'react'
import type { TreatmentValues } from '@/domain/treatments/treatmentForm'
import { newId } from '@/services/device/random'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { newRecord } from '@/services/writes/recordWrites'
import { askForNotifications } from '@/background/reminders/followReminders'
import { useSave } from './useSave'
import { useSession } from './useSession'

/** Saves one treatment for each chosen hive. */
export function useTreatHives(): (values: TreatmentValues) => Promise<void> {
  const { logbook } = useSession()
  const save = useSave()
  // A large save is written in parts. With the same ids, trying again doubles none of them.
  const ids = useRef(new Map<string, string>())
  return async ({ hiveIds, ...treatment }) => {
    const { hiveById, apiaryById } = hiveIndexOf(logbook.state.getState())
    const records = hiveIds.map(hiveId => {
      const id = ids.current.get(hiveId) ?? newId()
      ids.current.set(hiveId, id)
      const hive = hiveById.get(hiveId)?.data
      const apiaryName = hive && apiaryById.get(hive.apiaryId)?.data.name
      return newRecord(
        'treatment',
        { ...treatment, hiveId, hiveName: hive?.name, apiaryName },
        { id },
      )
    })
    await save(records)
    // The moment at which a reminder is plainly of use.
    void askForNotifications(logbook)
  }
}
