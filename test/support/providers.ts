import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

// Doubles of the weather provider and the vision server, built from their documented replies.

/** Set `answer` to change what it says: a function from the request to `[status, body]`. */
async function startDouble(usual) {
  const double = { url: '', requests: [], usual, answer: usual, stop }
  const server = createServer(async (incoming, response) => {
    const { pathname: path, searchParams } = new URL(incoming.url, double.url)
    const body = incoming.method === 'POST' ? await json(incoming) : undefined
    const query = Object.fromEntries(searchParams)
    const request = { path, query, body, headers: incoming.headers }
    double.requests.push(request)
    const [status, reply] = await double.answer(request)
    response.writeHead(status, { 'content-type': 'application/json' })
    response.end(typeof reply === 'string' ? reply : JSON.stringify(reply))
  })
  async function stop() {
    server.closeAllConnections()
    await once(server.close(), 'close')
  }
  await once(server.listen(0, '127.0.0.1'), 'listening')
  double.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return double
}

export const neverAnswers = () => new Promise(() => {})

/** The double's temperature, which tells each hour of a fortnight from the others. */
export const temperatureAt = time => (Math.round(new Date(time).getTime() / 3_600_000) % 336) / 10

function hourlyReply({ start_hour, end_hour }) {
  const times = [start_hour, end_hour].map(hour => Date.parse(`${hour}Z`))
  const hourly = {
    time: times.map(time => time / 1000),
    temperature_2m: times.map(temperatureAt),
    relative_humidity_2m: [70, 71],
    wind_speed_10m: [8, 9],
    weather_code: [61, 61],
  }
  return { utc_offset_seconds: 0, hourly }
}

function weekReply() {
  const utc_offset_seconds = -18_000
  const local = days =>
    new Date(Date.now() + utc_offset_seconds * 1000 + days * 86_400_000).toISOString()
  return {
    utc_offset_seconds,
    current: {
      time: local(0).slice(0, 16),
      temperature_2m: 20,
      relative_humidity_2m: 60,
      wind_speed_10m: 16,
      weather_code: 2,
    },
    daily: {
      time: [0, 1, 2, 3, 4, 5, 6].map(days => local(days).slice(0, 10)),
      temperature_2m_max: [12, 22, 23, 24, 25, 26, 27],
      precipitation_probability_max: [0, 10, 10, 10, 90, null, 10],
      wind_speed_10m_max: [5, 5, 5, 5, 5, 5, 40],
    },
  }
}

export const startWeatherDouble = () =>
  startDouble(({ path, query }) => {
    if (path !== '/v1/forecast') return [404, { error: true, reason: 'Not Found' }]
    return [200, query.hourly ? hourlyReply(query) : weekReply()]
  })

export const noCoverage = () => [
  400,
  { error: true, reason: 'No data is available for this location' },
]

export const completion = content => [
  200,
  {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  },
]

export const startVisionDouble = () =>
  startDouble(({ path }) =>
    path === '/v1/chat/completions'
      ? completion('{"observations": ["Capped brood fills the centre."]}')
      : [404, { error: { code: 404, message: 'File Not Found', type: 'not_found_error' } }],
  )
