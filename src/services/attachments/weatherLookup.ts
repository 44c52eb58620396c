import {
  HOUR_MS,
  nearestHour,
  coordinatesKey,
  SAMPLE_SOURCE,
  WEATHER_REACH_MS,
  type Coordinates,
  type Reading,
} from '@/domain/weather/forecast'
import type { Http } from '../api/http'
import { fetchWeather } from '../api/weather'
import { readJson, writeJson, type KeyValue } from '../storage/keyValue'
import { logged } from '../diagnostics/errorLog'

const MISSES_KEY = 'weatherMisses'
const MOST_MISSES = 5000
const MOST_READINGS = 1000
const MINUTE_MS = 60_000
const DAY_MS = 24 * HOUR_MS
const CALLS_PER_MINUTE = 20

/** Asks the server what the weather was, as seldom as it can. */
export class WeatherLookup {
  private readonly readings = new Map<string, Reading>()
  /** Places and hours that the provider had nothing for, with when to forget that. */
  private misses: [key: string, until: number][] | undefined
  private recentCalls: number[] = []
  private restUntil = 0
  private failures = 0

  constructor(
    private readonly http: Http,
    private readonly storage: KeyValue,
  ) {}

  get isResting(): boolean {
    this.recentCalls = this.recentCalls.filter(time => time > Date.now() - MINUTE_MS)
    return Date.now() < this.restUntil || this.recentCalls.length >= CALLS_PER_MINUTE
  }

  /** Null if there is no weather to be had for that place and time. */
  async find(coordinates: Coordinates, time: number): Promise<Reading | null | 'later'> {
    const hour = nearestHour(time)
    const key = `${coordinatesKey(coordinates)}@${hour / HOUR_MS}`
    const known = this.readings.get(key)
    if (known) return known
    this.misses ??= (await readJson<typeof this.misses>(this.storage, MISSES_KEY)) ?? []
    if (this.misses.some(([missed, until]) => missed === key && until > Date.now())) return null
    if (this.isResting) return 'later'

    this.recentCalls.push(Date.now())
    const reply = await fetchWeather(this.http, coordinates, hour).catch(
      logged('fetching weather', null),
    )
    this.failures = reply ? 0 : this.failures + 1
    if (!reply) return this.rest(Math.min(HOUR_MS, 5000 * 2 ** this.failures))
    // Sample weather never goes on a real record.
    if (reply.source === null || reply.source === SAMPLE_SOURCE) return this.rest(HOUR_MS)
    if (!reply.weather) return this.noteMiss(key, hour)
    if (this.readings.size >= MOST_READINGS) this.readings.clear()
    this.readings.set(key, reply.weather)
    return reply.weather
  }

  private rest(duration: number): 'later' {
    this.restUntil = Date.now() + duration
    return 'later'
  }

  private async noteMiss(key: string, hour: number): Promise<null> {
    const now = Date.now()
    // A provider may yet fill in a recent hour. An older one is given up.
    const until = hour > now - DAY_MS ? now + DAY_MS : hour + WEATHER_REACH_MS + DAY_MS
    const kept = (this.misses ?? []).filter(([, forgetAt]) => forgetAt > now).slice(-MOST_MISSES)
    this.misses = [...kept, [key, until]]
    await writeJson(this.storage, MISSES_KEY, this.misses)
    return null
  }
}
