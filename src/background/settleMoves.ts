import { placesOf } from '@/services/logbook/places'
import { hivesSettled } from '@/services/writes/workWrites'
import type { Session } from '@/stores/sessionStore'
import { whenIdleAfterSync } from './afterSync'

/** Puts hives where their merged moves say that they are. Gives the way to stop. */
export function settleMoves(session: Session): () => void {
  return whenIdleAfterSync(session, async () => {
    await session.logbook.settled()
    const state = session.logbook.state.getState()
    const hives = state.isComplete && state.stuck === 0 ? hivesSettled(placesOf(state)) : []
    if (hives.length > 0) await session.logbook.save(hives)
  })
}
