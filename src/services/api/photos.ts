import type { PhotoSize } from '@/domain/attachments/photos'
import {
  analysisReplySchema,
  missingReplySchema,
  uploadReplySchema,
} from '@/domain/attachments/wire'
import type { Analysis } from '@/domain/records/attachments'
import { ApiFailure, request, type Http } from './http'
import { whileMoving } from './transfer'

export async function uploadPhoto(
  http: Http,
  photoId: string,
  file: Blob,
  upload: AbortController,
): Promise<void> {
  const data = new FormData()
  data.append('id', photoId)
  data.append('file', file)
  const post = {
    method: 'POST',
    url: '/photos',
    data,
    // On a phone axios would label the form as URL-encoded. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
  }
  await whileMoving(config => request(http, uploadReplySchema, { ...config, ...post }), upload)
}

export async function downloadPhoto(
  http: Http,
  photoId: string,
  size: PhotoSize,
): Promise<ArrayBuffer> {
  const { data, headers } = await whileMoving(config =>
    http.get<ArrayBuffer>(`/photos/${photoId}`, {
      ...config,
      params: { size },
      responseType: 'arraybuffer',
    }),
  )
  // A captive portal's page must not be kept as the photo file.
  if (headers['content-type'] !== 'image/jpeg') throw new ApiFailure('unreachable')
  return data
}

export async function listMissingPhotoFiles(http: Http): Promise<string[]> {
  return (await request(http, missingReplySchema, { url: '/photos/missing' })).ids
}

export async function retryAnalysis(http: Http, photoId: string): Promise<Analysis['state']> {
  const url = `/photos/${photoId}/analysis`
  return (await request(http, analysisReplySchema, { method: 'POST', url, data: {} })).state
}
