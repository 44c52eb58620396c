import { randomUUID } from 'node:crypto'
import { toChunks } from '@/domain/sync/chunks'

export const PASSWORD = 'smoke and frames'

/** Signs up on a running server, stores `records`, and gives a client for that account. */
export async function createAccount(url, records = []) {
  const email = `keeper-${randomUUID()}@example.org`
  let token = ''

  async function call(method, path, body = undefined) {
    const response = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    })
    return { status: response.status, body: await response.json().catch(() => null) }
  }

  async function push(sent) {
    for (const batch of toChunks(sent)) {
      const { status, body } = await call('POST', '/sync', { records: batch })
      const rejected = status === 200 ? body.results.find(result => result.status !== 'ok') : body
      if (rejected) throw new Error(`Push rejected: ${JSON.stringify(rejected)}`)
    }
  }

  /** The live records of one type, as the server holds them. */
  async function pull(type) {
    const all = new Map()
    for (let query = ''; query !== null;) {
      const { body } = await call('GET', `/sync${query}`)
      body.records.forEach(pulled => all.set(`${pulled.type}/${pulled.id}`, pulled))
      query = body.more ? `?since=${body.next}` : null
    }
    return [...all.values()].filter(pulled => pulled.type === type && !pulled.deletedAt)
  }

  const { body } = await call('POST', '/auth/sign-up', { email, password: PASSWORD })
  token = body.token
  await push(records)
  return { email, password: PASSWORD, token, userId: body.user.id, call, push, pull }
}
