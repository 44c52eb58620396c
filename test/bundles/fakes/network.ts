import { API_URL } from '../bundle'
import { idle } from './parts'

function bodyOf({ string, formData }, phone) {
  if (!formData) return string
  const form = new FormData()
  for (const { fieldName, string, uri, name, type } of formData) {
    if (uri) form.append(fieldName, new Blob([phone.files.get(uri)], { type }), name)
    else form.append(fieldName, string)
  }
  return form
}

export const network = {
  state: () => ({ signal: true }),

  modules(phone, app) {
    let lastId = 0

    async function exchange(id, { method, url, headers, data, responseType }) {
      if (!url.startsWith(`${API_URL}/`)) return phone.faults.push(`The app called ${url}`)
      if (!phone.signal) throw new Error('No signal')
      const sent = new Headers(headers)
      // The native side chooses the boundary.
      if (data.formData) sent.delete('content-type')
      const request = { method, headers: sent, body: bodyOf(data, phone) }
      const response = await fetch(url.replace(API_URL, phone.serverUrl), request)
      const body = Buffer.from(await response.arrayBuffer())
      app.emit('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ])
      app.emit('didReceiveNetworkData', [
        id,
        body.toString(responseType === 'text' ? 'utf8' : 'base64'),
      ])
    }

    const send = (id, request) =>
      app.soon(() =>
        exchange(id, request).then(
          () => app.emit('didCompleteNetworkResponse', [id, null]),
          error => app.emit('didCompleteNetworkResponse', [id, error.message]),
        ),
      )

    const sendRequest = {
      ios(request, onId) {
        onId(++lastId)
        send(lastId, request)
      },
      android: (method, url, id, headers, data, responseType) =>
        send(id, { method, url, headers, data, responseType }),
    }
    return {
      Networking: { ...idle('abortRequest'), sendRequest: sendRequest[phone.os] },
      RNCNetInfo: {
        ...idle('configure', 'addListener', 'removeListeners'),
        getCurrentState: async () => ({
          isConnected: phone.signal,
          isInternetReachable: phone.signal,
        }),
      },
    }
  },
}
