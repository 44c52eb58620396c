import multipart from '@fastify/multipart'
import { z } from 'zod'
import {
  analysisReplySchema,
  missingReplySchema,
  uploadReplySchema,
} from '@/domain/attachments/wire'
import type { Analysis } from '@/domain/records/attachments'
import { idField } from '@/domain/records/fields'
import { requireUser } from '../auth/tokens'
import { DAY_MS, runWhileServing } from '../chores'
import type { Routes } from '../context'
import type { Database } from '../database/tables'
import { HttpError } from '../errors'
import { isStorageFull, storageFull } from '../storage/accountLimit'
import { withUserTransaction } from '../sync/userTransaction'
import { findRecord } from '../sync/records'
import { limitLargeBodies } from '../web/largeBodies'
import { enqueue, queuedState, type PhotoRef } from './analyses'
import { chooseAnalyser } from './chooseAnalyser'
import { cleanPhoto, MOST_BYTES } from './cleanPhoto'
import { missingPhotoFiles, readPhotoFile, receivePhotoFile } from './photoFiles'
import { sweepDeletedPhotos } from './sweep'
import { analysisWorker } from './worker'

const params = z.object({ id: idField })
const uploadSchema = params.extend({ file: z.custom<Buffer>(Buffer.isBuffer, 'Send a file.') })
const sizeSchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') })
const analysisRoute = { schema: { params, response: { 200: analysisReplySchema } } }

/** Another user's photo is as unknown as one that does not exist. */
async function requirePhoto(db: Database, userId: string, photoId: string): Promise<PhotoRef> {
  const photo = await findRecord(db, userId, 'photo', photoId)
  if (!photo || photo.deletedAt) throw new HttpError(404, 'not_found', 'There is no such photo.')
  return { photoId, hiveId: photo.data.hiveId }
}

const noPhotoFile = (): HttpError =>
  new HttpError(404, 'no_picture', 'The photo file is not uploaded yet.')

export const photoRoutes: Routes = async (app, context) => {
  const { db, environment } = context
  const wakeWorker = runWhileServing(app, analysisWorker(db, chooseAnalyser(environment), app.log))
  runWhileServing(app, {
    name: 'the sweep of deleted photo files',
    pauseMs: DAY_MS,
    run: stopping => sweepDeletedPhotos(db, stopping),
  })
  app.addHook('onRequest', requireUser(db))
  limitLargeBodies(app, MOST_BYTES)
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store')
  })
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fileSize: MOST_BYTES, fields: 5, fieldSize: 1000 },
  })

  async function analysisOf(userId: string, photoId: string): Promise<Analysis> {
    const analysis = await findRecord(db, userId, 'analysis', photoId)
    if (!analysis) throw noPhotoFile()
    return analysis.data
  }

  app.post(
    '/photos',
    {
      schema: {
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: { 200: uploadReplySchema },
      },
    },
    async ({ userId, body }) => {
      const photo = await requirePhoto(db, userId, body.id)
      if (await isStorageFull(context, userId)) throw storageFull()
      const photoFile = await cleanPhoto(body.file)
      await withUserTransaction(db, userId, transaction =>
        receivePhotoFile(transaction, photo, photoFile),
      )
      if (!photoFile) {
        throw new HttpError(
          422,
          'not_a_picture',
          'Send a JPEG, PNG or WebP of up to 52 megapixels.',
        )
      }
      wakeWorker()
      return { remoteKey: body.id }
    },
  )

  app.get(
    '/photos/missing',
    { schema: { response: { 200: missingReplySchema } } },
    async ({ userId }) => ({ ids: await missingPhotoFiles(db, userId) }),
  )

  app.get(
    '/photos/:id',
    { schema: { params, querystring: sizeSchema } },
    async ({ userId, params: { id }, query }, reply) => {
      await requirePhoto(db, userId, id)
      const bytes = await readPhotoFile(db, userId, id, query.size)
      if (!bytes) throw noPhotoFile()
      return reply.type('image/jpeg').send(bytes)
    },
  )

  app.get('/photos/:id/analysis', analysisRoute, async ({ userId, params: { id } }) => {
    await requirePhoto(db, userId, id)
    return analysisOf(userId, id)
  })

  // Tries again after a failure or the monthly cap. In any other state it changes nothing.
  app.post('/photos/:id/analysis', analysisRoute, async ({ userId, params: { id } }) => {
    const photo = await requirePhoto(db, userId, id)
    await withUserTransaction(db, userId, async transaction => {
      const state = await queuedState(transaction, id)
      if (state === 'failed' || state === 'limited') await enqueue(transaction, photo)
    })
    wakeWorker()
    return analysisOf(userId, id)
  })
}
