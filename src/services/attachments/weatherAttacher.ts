import { weatherGaps } from '@/domain/attachments/weather'
import type { AnyRecord } from '@/domain/records/record'
import {
  coordinatesKey,
  coordinatesOf,
  WEATHER_REACH_MS,
  type Coordinates,
} from '@/domain/weather/forecast'
import { findLiveHive } from '@/domain/hives/hiveIndex'
import type { Http } from '../api/http'
import { hiveIndexOf } from '../logbook/coreRecords'
import type { Logbook } from '../logbook/logbook'
import { newRecord } from '../writes/recordWrites'
import { hivePartition } from '../logbook/partitionNames'
import { WeatherLookup } from './weatherLookup'

const HIVES_PER_PASS = 25

interface Task {
  hiveId: string
  coordinates: Coordinates
  newest: number
  /** Inspections before this time are out of the provider's reach, or were made elsewhere. */
  from: number
  /** Changes with the hive's place and with which inspections lack weather. */
  mark: string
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
    const state = this.logbook.state.getState()
    const hiveIndex = hiveIndexOf(state)
    const oldest = Date.now() - WEATHER_REACH_MS
    const tasks: Task[] = []
    for (const [hiveId, { attachments }] of state.summaries) {
      const backlog = attachments.weather
      const hive = backlog && findLiveHive(hiveIndex, hiveId)?.data
      if (!hive) continue
      const from = Math.max(oldest, hive.movedAt ? Date.parse(hive.movedAt) : 0)
      if (backlog.newest < from) continue
      const apiary = hiveIndex.apiaryById.get(hive.apiaryId)
      const coordinates = apiary && coordinatesOf(apiary.data)
      if (!coordinates) continue
      const mark = `${backlog.mark}@${coordinatesKey(coordinates)}`
      if (mark === this.exhausted.get(hiveId)) continue
      tasks.push({ hiveId, coordinates, newest: backlog.newest, from, mark })
    }
    return tasks.sort((a, b) => b.newest - a.newest).slice(0, HIVES_PER_PASS)
  }

  /** Adds the hive's new weather records to `found`. False if the rest must wait. */
  private async collect(
    { hiveId, coordinates, from, mark }: Task,
    found: AnyRecord[],
  ): Promise<boolean> {
    const history = await this.logbook.read([hivePartition(hiveId)]).catch(() => [])
    const gaps = weatherGaps(history)
      .filter(({ time }) => time >= from)
      .sort((a, b) => b.time - a.time)
    const before = found.length
    for (const { inspectionId, time, outdated } of gaps) {
      const reading = await this.lookup.find(coordinates, time)
      if (reading === 'later') return false
      if (!reading) continue
      const { summary: _summary, ...weather } = reading
      found.push(
        newRecord('weather', { hiveId, ...weather }, { id: inspectionId, after: outdated }),
      )
    }
    if (found.length === before) this.exhausted.set(hiveId, mark)
    return true
  }
}
