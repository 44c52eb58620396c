import type { Printable } from '@/domain/documents/printable'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { standingFlags } from '@/domain/inspection/flags'
import { healthScore, mitesPer100 } from '@/domain/inspection/score'
import type { TimelineEntry } from '@/domain/inspection/timeline'
import type { Steps } from '@/domain/lists/steps'
import type { Inspection } from '@/domain/records/inspection'
import { toPrintable } from '@/domain/reports/files'
import { PDF_ROW_LIMIT } from '@/domain/reports/request'
import { rounded, tabulate, type Cell, type Column, type Table } from '@/domain/reports/table'
import { warningsOf, type Outlook } from '@/domain/warnings/warnings'
import { queenYearOf } from '@/domain/work/queen'
import { inspectionFacts } from './inspectionFacts'
import type { Wording } from './reminderText'
import { actionLine, listed, treatmentDetails } from './timelineText'
import { warningText } from './warningText'
import { workText } from './workText'

const LINES_FOR_A_PEN = 4
// The third column is the queen's.
const CSS = `
  td:nth-child(3) { white-space: nowrap; width: 1px }
  tbody tr:nth-last-child(-n + ${LINES_FOR_A_PEN}) { height: 10mm }`

interface Card extends Wording {
  hive: HiveRecord
  /** Newest first. */
  timeline: readonly TimelineEntry[]
  outlook: Outlook
  isSample: boolean
}

function standingLines({ hive, outlook, t, formats }: Card): string[] {
  const text = workText({ t, formats })
  const { latest, work, flags = [] } = outlook.summaries.get(hive.id) ?? {}
  const { apiaryId, type, status } = hive.data
  const year = queenYearOf(hive.data, work)
  const colony = listed([
    outlook.hiveIndex.apiaryById.get(apiaryId)?.data.name,
    type,
    year && text.queen(year),
    work?.supers && t('work.supersOn', { count: work.supers }),
    formats.day(outlook.today),
  ])
  if (!isActive(hive)) return [colony, t(`hiveDetail.${status === 'dead' ? status : 'archived'}`)]
  const jobs = work?.jobs?.map(text.dueJob).join('; ')
  return [
    colony,
    listed([
      latest && t('score.value', { score: latest.score }),
      ...flags.map(flag => t(`flag.${flag}`)),
      ...warningsOf(hive, outlook).map(it => warningText(it, outlook.today, { t, formats }).short),
    ]),
    jobs ? t('common.pair', { name: t('job.title'), value: jobs }) : '',
  ]
}

function remarks({ record }: TimelineEntry, card: Card): string {
  const { hive, outlook, t, formats } = card
  switch (record.type) {
    case 'inspection': {
      const { eggsSeen, miteDropPerDay, diseaseSigns } = inspectionFacts(record.data, card)
      return listed([
        ...standingFlags([record.data]).map(flag =>
          flag === 'disease' && diseaseSigns ? t('common.pair', diseaseSigns) : t(`flag.${flag}`),
        ),
        ...[eggsSeen, miteDropPerDay].map(fact => fact && t('common.pair', fact)),
        record.data.notes,
      ])
    }
    case 'action': {
      const { title, details } = actionLine(record.data, hive.id, outlook.hiveIndex, card)
      return listed([title, details, record.data.notes])
    }
    case 'treatment':
      return listed([record.data.product, treatmentDetails(record.data, card), record.data.notes])
    case 'harvest': {
      const weight = formats.measure('weight', record.data.weightKg)
      const total = record.data.sharedAmong
      return listed([
        t('harvest.row', { weight }),
        total && t('harvest.share', { total }),
        record.data.honeyType,
      ])
    }
    case 'job':
      return t('common.pair', { name: t('job.done'), value: workText(card).job(record.data) })
  }
}

function* visitsTable(card: Card): Steps<Table> {
  const { t, formats, timeline } = card
  const finding = (key: string, read: (data: Inspection) => Cell): Column<TimelineEntry> => ({
    key,
    value: ({ record }) => (record.type === 'inspection' ? read(record.data) : null),
  })
  const { columns, rows } = yield* tabulate<TimelineEntry>(
    [
      { key: t('common.date'), value: ({ day }) => day, dated: true },
      finding(t('reports.column.score'), healthScore),
      finding(t('reports.column.queen'), data => inspectionFacts(data, card).queenStatus?.value),
      finding(t('reports.column.broodPattern'), data => data.broodPattern),
      finding(t('reports.column.temperament'), data => data.temperament),
      finding(t('reports.column.strength'), data => data.strength),
      finding(t('reports.column.framesBees'), data => data.framesBees),
      finding(t('reports.column.broodFrames'), data => data.broodFrames),
      finding(
        t('inspection.step.stores'),
        ({ storesKg }) => storesKg && formats.measure('weight', storesKg),
      ),
      finding(t('reports.column.mitesPer100'), data => rounded(mitesPer100(data))),
      { key: t('hiveCard.workAndNotes'), value: entry => remarks(entry, card) },
    ],
    timeline.slice(0, PDF_ROW_LIMIT).reverse(),
  )
  const blanks = Array.from({ length: LINES_FOR_A_PEN }, () => columns.map(() => null))
  return { columns, rows: [...rows, ...blanks] }
}

/** A hive's record card, oldest visit first, with room to write the next ones in by hand. */
export function* printedCard(card: Card): Steps<Printable> {
  const { hive, timeline, isSample, t, formats } = card
  const title = [isSample && t('reports.sample'), t('hiveCard.title'), hive.data.name]
    .filter(Boolean)
    .join(' – ')
  const leftOut = timeline.length - PDF_ROW_LIMIT
  const page = yield* toPrintable({
    title,
    language: formats.locale,
    intro: [
      ...standingLines(card),
      leftOut > 0 ? t('common.pair', { name: t('hiveCard.leftOut'), value: leftOut }) : '',
    ].filter(Boolean),
    sections: [{ title, table: yield* visitsTable(card) }],
    header: name => name,
    formats,
  })
  return { ...page, css: page.css + CSS }
}
