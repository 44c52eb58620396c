import { placesOf } from '@/services/logbook/places'
import { hivesSettled } from '@/services/writes/workWrites'
import type { Session } from '@/stores/sessionStore'
import { whenIdleAfterSync } from './afterSync'

/** Gives hives the apiary and status that their merged records call for. Gives the way to stop. */
export function settleHives(session: Session): () => void {
  return whenIdleAfterSync(session, async () => {
    await session.logbook.settled()
    const state = session.logbook.state.getState()
    const hives = state.isComplete && state.stuck === 0 ? hivesSettled(placesOf(state)) : []
    if (hives.length > 0) await session.logbook.save(hives)
  })
}
