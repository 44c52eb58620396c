import dayjs from 'dayjs'
import { weatherOf } from '../attachments/weather'
import { namedSigns } from '../inspection/diseases'
import { healthScore, mitesPer100 } from '../inspection/score'
import { allOfType, liveOfType, type AnyRecord } from '../records/record'
import { fromMetric } from '../display/units'
import { findLiveHive } from '../hives/hiveIndex'
import { inRange, oldestFirst, placeOf, type ReportContext } from './request'
import { rounded, tabulate, type Table } from './table'

export function inspectionsTable(records: readonly AnyRecord[], context: ReportContext): Table {
  const { words, units, hiveIndex } = context
  const readings = new Map(allOfType(records, 'weather').map(reading => [reading.id, [reading]]))
  const rows = liveOfType(records, 'inspection')
    .map(record => ({
      ...record.data,
      ...placeOf(context, record.data),
      weather: weatherOf(record, readings.get(record.id) ?? [])?.data,
      local: dayjs(record.data.at).format('YYYY-MM-DDTHH:mm'),
    }))
    .filter(
      ({ hiveId, local }) =>
        findLiveHive(hiveIndex, hiveId) && inRange(context, local.slice(0, 10)),
    )
  const yesNo = (answer: boolean | null | undefined): string | null =>
    answer == null ? null : words(answer ? 'common.yes' : 'common.no')
  return tabulate(
    [
      { key: 'date', value: row => row.local.slice(0, 10), dated: true },
      { key: 'time', value: row => row.local.slice(11), csvOnly: true },
      { key: 'apiary', value: row => row.apiary },
      { key: 'hive', value: row => row.hive },
      { key: 'score', value: healthScore },
      { key: 'queen', value: row => row.queenStatus && words(`queenStatus.${row.queenStatus}`) },
      { key: 'broodPattern', value: row => row.broodPattern },
      { key: 'temperament', value: row => row.temperament },
      { key: 'strength', value: row => row.strength },
      { key: 'framesBees', value: row => row.framesBees },
      { key: 'broodFrames', value: row => row.broodFrames },
      {
        key: 'stores',
        value: ({ storesKg }) => rounded(storesKg && fromMetric('weight', storesKg, units)),
      },
      { key: 'miteCount', value: row => row.miteCount, csvOnly: true },
      { key: 'mitesPer100', value: row => rounded(mitesPer100(row)) },
      { key: 'swarmCells', value: row => yesNo(row.swarmCells) },
      {
        key: 'disease',
        value: ({ diseaseSigns: signs }) =>
          signs &&
          (namedSigns(signs)
            .map(sign => words(`diseaseSign.${sign}`))
            .join(', ') ||
            yesNo(signs.length > 0)),
      },
      {
        key: 'temperature',
        value: ({ weather }) => rounded(weather && fromMetric('temperature', weather.tempC, units)),
        csvOnly: true,
      },
      { key: 'notes', value: row => row.notes },
    ],
    oldestFirst(rows, ({ at }) => at),
  )
}
