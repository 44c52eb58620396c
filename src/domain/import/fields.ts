export const RATING_FIELDS = ['broodPattern', 'temperament', 'strength'] as const

/** Named as in the inspections report, whose header is `reports.column.<field>`. */
const REPORTED = [
  'date',
  'time',
  'apiary',
  'hive',
  'queen',
  'eggs',
  ...RATING_FIELDS,
  'framesBees',
  'broodFrames',
  'stores',
  'miteCount',
  'sampleBees',
  'mitesPer100',
  'miteDrop',
  'swarmCells',
  'disease',
  'checkNextVisit',
  'notes',
] as const

export const WEATHER_FIELDS = [
  'temperature',
  'humidity',
  'wind',
  'weatherCode',
  'weatherSource',
] as const

/** Read only from the app's own report. No other sheet has the whole of a weather record. */
export const OWN_FIELDS = [...WEATHER_FIELDS, 'score', 'queenAnswer', 'full'] as const

export const REPORT_COLUMNS = [...REPORTED, ...OWN_FIELDS] as const

/** What a keeper can say that a column is. "other" goes into the note as "Header: value". */
export const FIELDS = ['other', ...REPORTED, 'work', 'weight', 'ignored'] as const

export type Field = (typeof FIELDS)[number] | (typeof REPORT_COLUMNS)[number]
export type RatingField = (typeof RATING_FIELDS)[number]

export function isAmong<T extends Field>(fields: readonly T[], field: Field): field is T {
  return (fields as readonly Field[]).includes(field)
}

/** Frames that are counted box by box are added up. */
export const SUMMED_FIELDS = ['framesBees', 'broodFrames'] as const

/** Any other field is read from one column. */
export const REPEATABLE_FIELDS = [
  ...SUMMED_FIELDS,
  'date',
  'queen',
  'disease',
  'work',
  'notes',
  'other',
  'ignored',
] as const
