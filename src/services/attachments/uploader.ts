import { ApiFailure, type Http } from '../api/http'
import { listMissingPhotoFiles, uploadPhoto } from '../api/photos'
import { logError } from '../diagnostics/errorLog'
import type { Logbook } from '../logbook/logbook'
import type { PhotoFiles } from '../storage/photoFiles'
import { PhotoOutbox } from './photoOutbox'

// Sending such a file again would never help. The first code is the API's.
const UNUSABLE = ['not_a_picture', 'too_large']
// An upload cannot be resumed, so it first lets a save try to get through beside it.
const SAVE_PATIENCE_MS = 10_000

/** Sends the photo files that this device holds and the server lacks, one at a time. */
export class Uploader {
  private readonly outbox: PhotoOutbox
  private readonly unusable = new Set<string>()
  /** When each last failed, so that one troublesome file holds up no other. */
  private readonly failedAt = new Map<string, number>()
  private needsRecheck = true
  private running: Promise<void> | undefined

  constructor(
    private readonly logbook: Logbook,
    private readonly files: PhotoFiles,
  ) {
    this.outbox = new PhotoOutbox(logbook, files)
    logbook.state.subscribe(() => {
      // The server has lost records, so it may have lost photo files too.
      if (logbook.sync.checkpoint.resend.length > 0) this.needsRecheck = true
    })
  }

  /** For photos that were sent to another account. */
  sendAgain(photoIds: readonly string[]): Promise<void> {
    return this.outbox.addMissing(photoIds)
  }

  /** Call after a sync. Rejects at the first failure, and the next pass carries on. */
  run(http: Http, isStopped: () => boolean, onSent: () => void): Promise<void> {
    this.running ??= this.sendAll(http, isStopped, onSent).finally(() => (this.running = undefined))
    return this.running
  }

  private async sendAll(http: Http, isStopped: () => boolean, onSent: () => void): Promise<void> {
    if (this.needsRecheck) {
      await this.outbox.addMissing(await listMissingPhotoFiles(http))
      this.needsRecheck = false
    }
    const queue = (await this.outbox.readyToSend())
      .filter(id => !this.unusable.has(id))
      .sort((a, b) => (this.failedAt.get(a) ?? 0) - (this.failedAt.get(b) ?? 0))
    for (const id of queue) {
      if (isStopped()) return
      try {
        await this.send(http, id)
        this.outbox.markSent(id)
      } catch (error) {
        const code = error instanceof ApiFailure ? error.code : ''
        this.failedAt.set(id, Date.now())
        if (UNUSABLE.includes(code)) this.unusable.add(id)
        // A photo that is not found was deleted meanwhile, which the next pull shows.
        else if (code !== 'not_found') throw error
        logError('uploading a photo', error)
        this.outbox.dropMissing(id)
        continue
      }
      onSent()
    }
  }

  /** Gives way to a save that it holds up. The sync of that save starts the next pass. */
  private async send(http: Http, id: string): Promise<void> {
    const file = await this.files.formPartOf(id)
    if (!file) return
    const { state } = this.logbook
    const upload = new AbortController()
    const timers: ReturnType<typeof setTimeout>[] = []
    const stopWatching = state.subscribe(({ waiting }, before) => {
      if (waiting.size <= before.waiting.size) return
      const op = Math.max(...waiting.keys())
      timers.push(
        setTimeout(() => state.getState().waiting.has(op) && upload.abort(), SAVE_PATIENCE_MS),
      )
    })
    await uploadPhoto(http, id, file, upload).finally(() => {
      stopWatching()
      timers.forEach(timer => clearTimeout(timer))
    })
  }
}
