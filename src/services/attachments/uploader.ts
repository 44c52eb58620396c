import { unsentPhotos } from '@/domain/attachments/photos'
import { ApiFailure, type Http } from '../api/http'
import { listMissingPhotoFiles, uploadPhoto } from '../api/photos'
import type { Logbook } from '../logbook/logbook'
import { syncStateOf } from '../logbook/logbookState'
import type { PhotoFiles } from '../storage/photoFiles'
import { hivePartition } from '../logbook/partitionNames'

const REJECTED_FOR_GOOD = ['not_found', 'not_a_picture', 'too_large']

/**
 * Sends the photo files that this device holds and the server lacks. It stores nothing itself: a
 * photo is unsent for as long as it has no analysis record, so closing the app loses no upload.
 */
export class Uploader {
  private readonly queue = new Set<string>()
  /** Queued at some time in this run. Their analysis records may not have arrived yet. */
  private readonly seen = new Set<string>()
  private readonly marksRead = new Map<string, number>()
  private needsRecheck = true

  constructor(
    private readonly logbook: Logbook,
    private readonly files: PhotoFiles,
    private readonly http: Http,
  ) {}

  /** The server may have lost photo files that it once had, so the next pass asks it. */
  recheckUploads(): void {
    this.needsRecheck = true
  }

  /** Call after a sync. Rejects at the first failure, and the next pass carries on. */
  async run(isStopped: () => boolean, onSent: () => void): Promise<void> {
    await this.queueUnsent()
    if (this.needsRecheck) {
      for (const id of await listMissingPhotoFiles(this.http)) {
        this.seen.add(id)
        this.queue.add(id)
      }
      this.needsRecheck = false
    }
    for (const id of [...this.queue]) {
      if (isStopped()) return
      this.queue.delete(id)
      try {
        const file = await this.files.formPartOf(id)
        if (!file) continue
        await uploadPhoto(this.http, id, file)
      } catch (error) {
        if (error instanceof ApiFailure && REJECTED_FOR_GOOD.includes(error.code)) {
          // Deleted meanwhile. If that is undone, it is found again.
          if (error.code === 'not_found') this.seen.delete(id)
          continue
        }
        // To the back, so that one troublesome photo file holds up no other.
        this.queue.add(id)
        throw error
      }
      onSent()
    }
  }

  private async queueUnsent(): Promise<void> {
    for (const [hiveId, { attachments }] of this.logbook.state.getState().summaries) {
      const mark = attachments.photos?.mark
      if (mark === undefined || mark === this.marksRead.get(hiveId)) continue
      const history = await this.logbook.read([hivePartition(hiveId)]).catch(() => null)
      if (!history) continue
      const state = this.logbook.state.getState()
      const unsent = unsentPhotos(history).filter(({ id }) => !this.seen.has(id))
      // The server takes a photo file only once it has the photo's record.
      const ready = unsent.filter(photo => syncStateOf(state, photo) !== 'local')
      for (const { id } of ready) {
        this.seen.add(id)
        this.queue.add(id)
      }
      if (ready.length === unsent.length) this.marksRead.set(hiveId, mark)
    }
  }
}
