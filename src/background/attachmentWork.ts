import { WeatherAttacher } from '@/services/attachments/weatherAttacher'
import { afterEachSync, whenIdleAfterSync } from './afterSync'
import type { Session } from '@/stores/sessionStore'
import { syncNow } from '@/stores/syncStore'

/** Uploads photo files and attaches weather until the returned function is called. */
export function startAttachmentWork(session: Session): () => void {
  const { logbook, uploader, http } = session
  const attacher = new WeatherAttacher(logbook, http)
  const stops = [
    afterEachSync(isStopped => uploader.run(http, isStopped, syncNow)),
    whenIdleAfterSync(session, shouldYield => attacher.run(shouldYield)),
  ]
  return () => stops.forEach(stop => stop())
}
