import pLimit from 'p-limit'
import { ownerIdOf, unsentPhotos, type PhotoRecord } from '@/domain/attachments/photos'
import { logged } from '../diagnostics/errorLog'
import type { Logbook } from '../logbook/logbook'
import { syncStateOf, type WaitingPhoto } from '../logbook/logbookState'
import { hivePartition } from '../logbook/partitionNames'
import type { PhotoFiles } from '../storage/photoFiles'

const idsIn = (photos: ReadonlyMap<string, unknown> | null): string | null =>
  photos && [...photos.keys()].join()

/**
 * The photo files that this device holds and the server lacks, kept up in `waitingPhotos`. It stores
 * nothing: a photo is unsent for as long as it has no analysis record, so a kill loses no upload.
 */
export class PhotoOutbox {
  /** `mark` is that of the hive's summary when its history was read. */
  private readonly byHive = new Map<string, { mark: number; photos: PhotoRecord[] }>()
  /** Their analysis records may not have arrived yet. */
  private readonly sent = new Set<string>()
  private readonly missingOnServer = new Set<string>()
  private readonly lane = pLimit(1)
  private isCounted = false

  constructor(
    private readonly logbook: Logbook,
    private readonly files: PhotoFiles,
  ) {
    this.publish()
    void this.refresh()
    logbook.state.subscribe(({ summaries }, before) => {
      if (summaries !== before.summaries && this.lane.pendingCount === 0) void this.refresh()
    })
  }

  /** The server takes a photo file only once it has the photo's record. */
  async readyToSend(): Promise<string[]> {
    await this.refresh()
    const state = this.logbook.state.getState()
    const ready = this.unsent().filter(photo => syncStateOf(state, photo) === 'synced')
    return [...new Set([...ready.map(({ id }) => id), ...this.missingOnServer])]
  }

  async addMissing(ids: readonly string[]): Promise<void> {
    for (const id of ids) if (await this.files.formPartOf(id)) this.missingOnServer.add(id)
    this.publish()
  }

  markSent(id: string): void {
    this.sent.add(id)
    this.dropMissing(id)
  }

  dropMissing(id: string): void {
    this.missingOnServer.delete(id)
    this.publish()
  }

  private unsent(): PhotoRecord[] {
    const held = [...this.byHive.values()].flatMap(({ photos }) => photos)
    return held.filter(({ id }) => !this.sent.has(id))
  }

  /** Reads only the histories whose unsent photos have changed. */
  private refresh(): Promise<void> {
    return this.lane(async () => {
      let isCounted = true
      for (const [hiveId, { attachments }] of this.logbook.state.getState().summaries) {
        const mark = attachments.photos?.mark
        if (mark === undefined) this.byHive.delete(hiveId)
        if (mark === undefined || mark === this.byHive.get(hiveId)?.mark) continue
        const photos = await this.heldFor(hiveId).catch(logged('counting unsent photos'))
        if (photos) this.byHive.set(hiveId, { mark, photos })
        else isCounted = false
      }
      this.isCounted = isCounted
      this.publish()
    })
  }

  private async heldFor(hiveId: string): Promise<PhotoRecord[]> {
    const unsent = unsentPhotos(await this.logbook.read([hivePartition(hiveId)]))
    const files = await Promise.all(unsent.map(({ id }) => this.files.formPartOf(id)))
    return unsent.filter((_, index) => files[index])
  }

  private publish(): void {
    const waiting = new Map<string, WaitingPhoto>()
    for (const id of this.missingOnServer) waiting.set(id, {})
    for (const photo of this.unsent()) {
      waiting.set(photo.id, { hiveId: photo.data.hiveId, ownerId: ownerIdOf(photo) })
    }
    const waitingPhotos = this.isCounted ? waiting : null
    const { state } = this.logbook
    if (idsIn(waitingPhotos) !== idsIn(state.getState().waitingPhotos)) {
      state.setState({ waitingPhotos })
    }
  }
}
