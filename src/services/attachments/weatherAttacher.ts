import { weatherGaps } from '@/domain/attachments/weather'
import type { AnyRecord } from '@/domain/records/record'
import {
  coordinatesKey,
  coordinatesOf,
  WEATHER_REACH_MS,
  type Coordinates,
} from '@/domain/weather/forecast'
import { findLiveHive } from '@/domain/hives/hiveIndex'
import { knownApiaryId, type Places } from '@/domain/work/place'
import type { Http } from '../api/http'
import { placesOf } from '../logbook/places'
import type { Logbook } from '../logbook/logbook'
import { newRecord } from '../writes/recordWrites'
import { hivePartition } from '../logbook/partitionNames'
import { WeatherLookup } from './weatherLookup'
import { logged } from '../diagnostics/errorLog'

const HIVES_PER_PASS = 25

interface Task {
  hiveId: string
  newest: number
  /** Changes with the coordinates of the hive's places, and with which inspections lack weather. */
  mark: string
}

function coordinatesIn({ hiveIndex }: Places, apiaryId = ''): Coordinates | null {
  const apiary = hiveIndex.apiaryById.get(apiaryId)
  return apiary ? coordinatesOf(apiary.data) : null
}

/** Gives each inspection the weather of its own time and place, newest first. */
export class WeatherAttacher {
  private readonly lookup: WeatherLookup
  /** Hives for which nothing more can be had. */
  private readonly exhausted = new Map<string, string>()

  constructor(
    private readonly logbook: Logbook,
    http: Http,
  ) {
    this.lookup = new WeatherLookup(http, logbook.deviceOnly)
  }

  /** One bounded step. Call after a sync, so that another device's weather has arrived first. */
  async run(shouldYield: () => boolean): Promise<void> {
    if (this.lookup.isResting || shouldYield()) return
    const found: AnyRecord[] = []
    for (const task of this.tasks()) {
      if (shouldYield() || !(await this.collect(task, found))) break
    }
    // What was fetched stays in the lookup, so giving way here wastes no call.
    if (found.length > 0 && !shouldYield()) await this.logbook.save(found)
  }

  private tasks(): Task[] {
    const places = placesOf(this.logbook.state.getState())
    const oldest = Date.now() - WEATHER_REACH_MS
    const tasks: Task[] = []
    for (const [hiveId, { attachments, itinerary }] of places.summaries) {
      const backlog = attachments.weather
      const hive = backlog && findLiveHive(places.hiveIndex, hiveId)?.data
      if (!hive || backlog.newest < oldest) continue
      const { origin, noted = [], moves = [] } = itinerary
      const located = [hive.apiaryId, origin, ...[...noted, ...moves].map(([, id]) => id)].flatMap(
        apiaryId => coordinatesIn(places, apiaryId) ?? [],
      )
      const mark = `${backlog.mark}@${located.map(coordinatesKey).join()}`
      if (located.length === 0 || mark === this.exhausted.get(hiveId)) continue
      tasks.push({ hiveId, newest: backlog.newest, mark })
    }
    return tasks.sort((a, b) => b.newest - a.newest).slice(0, HIVES_PER_PASS)
  }

  /** Adds the hive's new weather records to `found`. False if the rest must wait. */
  private async collect({ hiveId, mark }: Task, found: AnyRecord[]): Promise<boolean> {
    const history = await this.logbook
      .read([hivePartition(hiveId)])
      .catch(logged('reading records', []))
    const places = placesOf(this.logbook.state.getState())
    const gaps = weatherGaps(history, visit => knownApiaryId(places, visit, visit.at))
      .filter(({ time }) => time >= Date.now() - WEATHER_REACH_MS)
      .sort((a, b) => b.time - a.time)
    const before = found.length
    for (const { inspectionId, time, apiaryId, outdated } of gaps) {
      const coordinates = coordinatesIn(places, apiaryId)
      const reading = coordinates && (await this.lookup.find(coordinates, time))
      if (reading === 'later') return false
      if (!reading) continue
      const { summary: _summary, ...weather } = reading
      found.push(
        newRecord(
          'weather',
          { hiveId, apiaryId, ...weather },
          { id: inspectionId, after: outdated },
        ),
      )
    }
    if (found.length === before) this.exhausted.set(hiveId, mark)
    return true
  }
}
