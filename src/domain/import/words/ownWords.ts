import { unitSymbol } from '../../display/units'
import { REPORT_COLUMNS, type Field } from '../fields'
import { squash } from './lexicon'

type Group = Record<string, string>

/** The part of a language's texts that the inspections report is written in. */
export interface ReportTexts {
  reports: { column: Group }
  common: Group
  queenStatus: Group
  diseaseSign: Group
  work: { kind: Group }
}

/** What the app's own report writes in any language, by its squashed text. */
export interface OwnWords {
  headers: ReadonlyMap<string, Field>
  answers: ReadonlyMap<string, string>
  queen: ReadonlyMap<string, string>
  disease: ReadonlyMap<string, string>
  work: ReadonlyMap<string, string>
}

function inBothUnits(header: string): string[] {
  return (['metric', 'imperial'] as const).map(units =>
    header
      .replace('{{unit}}', unitSymbol('weight', units))
      .replace('{{degrees}}', unitSymbol('temperature', units))
      .replace('{{speed}}', unitSymbol('speed', units)),
  )
}

export function ownWordsOf(languages: readonly ReportTexts[]): OwnWords {
  const codes = (groupOf: (texts: ReportTexts) => Group): Map<string, string> =>
    new Map(
      languages.flatMap(texts =>
        Object.entries(groupOf(texts)).map(([code, text]) => [squash(text), code] as const),
      ),
    )
  const headers = languages.flatMap(({ reports }) =>
    REPORT_COLUMNS.flatMap(field =>
      inBothUnits(reports.column[field] ?? field).map(text => [squash(text), field] as const),
    ),
  )
  return {
    headers: new Map(headers),
    answers: codes(({ common: { yes = '', no = '', unsure = '' } }) => ({ yes, no, unsure })),
    queen: codes(texts => texts.queenStatus),
    disease: codes(texts => texts.diseaseSign),
    work: codes(texts => texts.work.kind),
  }
}
