/** Calls a server as the holder of `token`, or as a stranger. A string body is sent as it is. */
export function callerOf(url, token = undefined, headers = {}) {
  async function call(method, path, body = undefined) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    })
    return { status: response.status, body: await response.json().catch(() => null) }
  }

  /** Every page of a pull, to the end. */
  async function pages(since = undefined) {
    const { status, body } = await call('GET', since ? `/sync?since=${since}` : '/sync')
    if (status !== 200) throw new Error(`Pull rejected: ${JSON.stringify(body)}`)
    return body.more ? [body, ...(await pages(body.next))] : [body]
  }

  return {
    call,
    pages,
    post: (path, body) => call('POST', path, body),
    download: async (since = undefined) => (await pages(since)).flatMap(page => page.records),
  }
}

export const errorReply = (status, code) => ({
  status,
  body: { code, message: expect.any(String) },
})
