import { weatherOf } from '../attachments/weather'
import { namedSigns } from '../inspection/diseases'
import { healthScore, mitesPer100 } from '../inspection/score'
import { mapInSteps, type Steps } from '../lists/steps'
import { DEFAULT_SAMPLE_BEES, queenFinding } from '../records/inspection'
import { allOfType, liveOfType, type AnyRecord } from '../records/record'
import { fromMetric } from '../display/units'
import { apiaryIdOf } from '../work/place'
import type { ReportContext } from './request'
import { rounded } from './table'
import { tabulateVisits, visitRows, WHEN_AND_WHERE, type VisitTable } from './visits'

export function* inspectionsTable(
  records: readonly AnyRecord[],
  context: ReportContext,
): Steps<VisitTable> {
  const { words, units } = context
  const readings = new Map(allOfType(records, 'weather').map(reading => [reading.id, [reading]]))
  const inspections = yield* mapInSteps(liveOfType(records, 'inspection'), record => {
    const apiaryId = apiaryIdOf(context, record.data, record.data.at)
    const weather = weatherOf(record, readings.get(record.id) ?? [], apiaryId)
    return { ...record.data, weather: weather?.data }
  })
  const yesNo = (answer: boolean | null | undefined): string | null =>
    answer == null ? null : words(answer ? 'common.yes' : 'common.no')
  const rows = yield* visitRows(inspections, context)
  return yield* tabulateVisits<(typeof rows)[number]>(
    [
      ...WHEN_AND_WHERE,
      { key: 'score', value: healthScore },
      {
        key: 'queen',
        value: row => queenFinding(row) && words(`queenStatus.${queenFinding(row)}`),
      },
      { key: 'eggs', value: row => yesNo(row.eggsSeen), sparse: true },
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
      {
        key: 'sampleBees',
        value: row => (row.miteCount == null ? null : (row.sampleBees ?? DEFAULT_SAMPLE_BEES)),
        csvOnly: true,
      },
      { key: 'mitesPer100', value: row => rounded(mitesPer100(row)) },
      { key: 'miteDrop', value: row => row.miteDropPerDay, sparse: true },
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
      { key: 'checkNextVisit', value: row => yesNo(row.checkNextVisit), sparse: true },
      {
        key: 'queenAnswer',
        value: row => row.queenAnswer && words(`common.${row.queenAnswer}`),
        csvOnly: true,
      },
      { key: 'full', value: row => yesNo(row.mode === 'full'), csvOnly: true },
      {
        key: 'temperature',
        value: ({ weather }) => rounded(weather && fromMetric('temperature', weather.tempC, units)),
        csvOnly: true,
      },
      { key: 'humidity', value: row => row.weather?.humidity, csvOnly: true },
      {
        key: 'wind',
        value: ({ weather }) => rounded(weather && fromMetric('speed', weather.windKph, units)),
        csvOnly: true,
      },
      { key: 'weatherCode', value: row => row.weather?.code, csvOnly: true },
      { key: 'weatherSource', value: row => row.weather?.source, csvOnly: true },
      { key: 'notes', value: row => row.notes },
    ],
    rows,
  )
}
