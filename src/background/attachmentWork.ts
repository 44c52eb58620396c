import { Uploader } from '@/services/attachments/uploader'
import { WeatherAttacher } from '@/services/attachments/weatherAttacher'
import { afterEachSync, whenIdleAfterSync } from './afterSync'
import type { Session } from '@/stores/sessionStore'
import { syncNow } from '@/stores/syncStore'

/** Uploads photo files and attaches weather until the returned function is called. */
export function startAttachmentWork(session: Session): () => void {
  const { logbook, photos, http } = session
  const uploader = new Uploader(logbook, photos, http)
  const attacher = new WeatherAttacher(logbook, http)
  const stops = [
    afterEachSync(isStopped => uploader.run(isStopped, syncNow)),
    whenIdleAfterSync(session, shouldYield => attacher.run(shouldYield)),
    logbook.state.subscribe(() => {
      if (logbook.sync.checkpoint.resend.length > 0) uploader.recheckUploads()
    }),
  ]
  return () => stops.forEach(stop => stop())
}
