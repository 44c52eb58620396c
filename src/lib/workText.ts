import { fromMetric, unitSymbol } from '@/domain/display/units'
import { mitesPer100 } from '@/domain/inspection/score'
import { isJobKind, type Action, type Feed, type Job } from '@/domain/records/work'
import { quantityOf } from '@/domain/work/actions'
import { queenColour } from '@/domain/work/queen'
import type { Wording } from './reminderText'

type Work = Omit<Action, 'hiveId' | 'at'>

export interface WorkText {
  /** "Fed · Syrup 2 L". */
  action: (action: Work) => string
  /** The same without its kind, one fact each. Notes, hives and apiaries are left out. */
  details: (action: Work) => string[]
  /** "Add a super · drawn comb". */
  job: (job: Pick<Job, 'kind' | 'text'>) => string
  /** The same with its due date, if it has one. */
  dueJob: (job: Pick<Job, 'kind' | 'text' | 'dueOn'>) => string
  /** "Queen 2026, white". */
  queen: (year: number) => string
  feed: (feed: Feed, amount?: number | null) => string
}

export function workText({ t, formats }: Wording): WorkText {
  function amountOf(work: Work): string {
    if (!work.amount) return ''
    const quantity = quantityOf(work)
    if (!quantity) return `× ${formats.number(work.amount, 2)}`
    const value = formats.number(fromMetric(quantity, work.amount, formats.units), 2)
    return `${value} ${unitSymbol(quantity, formats.units)}`
  }
  const queen: WorkText['queen'] = year =>
    t('work.queen', { year, colour: t(`work.colour.${queenColour(year)}`) })
  const feed: WorkText['feed'] = (given, amount) =>
    `${t(`work.feed.${given}`)} ${amountOf({ kind: 'fed', feed: given, amount })}`.trim()
  const job: WorkText['job'] = ({ kind, text }) =>
    [isJobKind(kind) && t(`job.kind.${kind}`), text].filter(Boolean).join(' · ') || t('job.name')

  function details(work: Work): string[] {
    const mites = mitesPer100(work)
    const facts = [
      work.feed ? feed(work.feed, work.amount) : amountOf(work),
      work.queenYear && queen(work.queenYear),
      work.queenSource,
      mites !== null && t('mites.per100', { value: formats.number(mites, 2) }),
      work.cause,
    ]
    return facts.flatMap(fact => fact || [])
  }

  return {
    action: work => [t(`work.kind.${work.kind}`), ...details(work)].join(' · '),
    details,
    job,
    dueJob: due =>
      job(due) + (due.dueOn ? ` · ${t('job.due', { day: formats.day(due.dueOn) })}` : ''),
    queen,
    feed,
  }
}
