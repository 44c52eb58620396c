import { AxiosError } from 'axios'
import { createHttp } from '@/services/api/http'
import { createSyncApi } from '@/services/api/sync'

/** The app's real client, with `carry(request)` in place of the radio. */
export function apiOver(carry, token = '') {
  const http = createHttp('', token)
  http.defaults.adapter = async config => {
    const { status, body } = await carry({
      method: config.method.toUpperCase(),
      url: http.getUri(config),
      headers: config.headers.toJSON(),
      payload: config.data,
    })
    const response = { status, data: body, headers: {}, config }
    if (status >= 300) throw new AxiosError('Rejected', undefined, config, undefined, response)
    return response
  }
  return createSyncApi(http)
}

/** Carries a request to the test's own server. */
export async function deliver(server, { method, url, headers, payload }) {
  const response = await fetch(server.url + url, { method, headers, body: payload })
  return { status: response.status, body: await response.text() }
}

export const errorReply = (status, code) => ({ status, body: JSON.stringify({ code }) })

export const portalPage = (status = 200) => ({ status, body: '<html>Join our Wi-Fi</html>' })

/** What a bad connection can do to a request. `pass` carries it on to the server. */
export const NETWORK_FAULTS = {
  lostRequest: () => Promise.reject(new Error('No signal')),
  lostReply: (request, pass) => pass(request).then(() => Promise.reject(new Error('No signal'))),
  repeated: (request, pass) => pass(request).then(() => pass(request)),
  expiredToken: (request, pass) =>
    pass({ ...request, headers: { ...request.headers, Authorization: 'Bearer expired' } }),
  captivePortal: async () => portalPage(),
}
