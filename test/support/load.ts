import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import sharp from 'sharp'

/** The most memory that a process has held since it started. Linux only. */
export function peakMegabytes(pid) {
  return (/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] * 1024) / 1e6
}

function startPost(address, { token }, type, bytes, headers = {}) {
  const own = { authorization: `Bearer ${token}`, 'content-type': type, 'content-length': bytes }
  return request(address, { method: 'POST', headers: { ...own, ...headers } }).on('error', () => {})
}

/** Unlike `fetch`, this makes no copy of the parts, so a hundred requests can share them. */
export async function postParts(address, account, type, ...parts) {
  const bytes = parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0)
  const sending = startPost(address, account, type, bytes)
  parts.forEach(part => sending.write(part))
  const [reply] = await once(sending.end(), 'response')
  const { code } = await json(reply)
  return { status: reply.statusCode, code, retryAfter: reply.headers['retry-after'] }
}

const FORM = 'multipart/form-data; boundary=edge-of-part'
const formHead = id =>
  `--edge-of-part\r\ncontent-disposition: form-data; name="id"\r\n\r\n${id}\r\n` +
  '--edge-of-part\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'

export const postPhoto = (url, account, id, file) =>
  postParts(`${url}/photos`, account, FORM, formHead(id), file, '\r\n--edge-of-part--\r\n')

/** Announces a push or a photo of this size, and sends only its start. */
export async function stall(url, account, path, bytes) {
  const [type, start] = path === '/sync' ? ['application/json', '{'] : [FORM, formHead('a')]
  const sending = startPost(url + path, account, type, bytes, { expect: '100-continue' })
  await once(sending, 'continue')
  sending.write(start)
  return sending
}

/** 52 megapixels with every colour sample: the file that takes most memory to decode. */
export function hardestJpeg() {
  return sharp({ create: { width: 8320, height: 6240, channels: 3, background: 'gold' } })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer()
}
