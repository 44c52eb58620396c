import type { GloveButtonProps } from '@/components/glove'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { isTicked, tickOf } from '@/domain/quickLog/ticks'
import { dayOf, daysBetween } from '@/domain/time/days'
import { isOfPastColony } from '@/domain/work/colony'
import type { StandingJob } from '@/domain/work/jobs'
import { queenYearOf } from '@/domain/work/queen'
import { useInspectionAge } from '@/hooks/useInspectionAge'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useAge, useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useTreatmentNote } from '@/hooks/useTreatmentNote'
import { useWarnings } from '@/hooks/useWarnings'
import { useWorkText } from '@/hooks/useWorkText'

interface Brief {
  /** When the hive was last inspected, or that today's inspection is showing. */
  visited: string
  warnings: string[]
  /** Its supers and its queen. */
  colony: string[]
  /** The newest note, with its own age if that is not the visit's. */
  note: string | null
  /** Standing jobs, and the answer to a standing swarm-cell flag. */
  ticks: GloveButtonProps[]
}

const TICK = { role: 'checkbox', listed: true, size: 15, lines: 3 } as const

/** What to know before opening a hive, from its summary alone. */
export function useBrief(hive: HiveRecord): Brief {
  const { t } = useTranslation()
  const age = useAge()
  const today = useToday()
  const workText = useWorkText()
  const treatment = useTreatmentNote(hive.id)
  const early = useWarnings(hive).map(({ short }) => short)
  const { answers, saved, entry, give, takeBack } = useQuickAnswers(hive.id)
  const summary = useHiveSummary(hive.id)
  const { flags = [], work, lastNote } = summary ?? {}
  const inspectedAt = isOfPastColony(summary?.inspectedAt, work) ? null : summary?.inspectedAt
  const inspected = useInspectionAge(inspectedAt)
  const queenYear = queenYearOf(hive.data, work)

  function jobTick(job: StandingJob): GloveButtonProps {
    const count = job.dueOn ? daysBetween(today, job.dueOn) : null
    const due =
      count !== null && (count > 0 ? t('quickLog.inDays', { count }) : t('quickLog.dueNow'))
    const checked = isTicked(job, answers, saved)
    const label = [workText.job(job), due].filter(Boolean).join(', ')
    return { ...TICK, label, checked, onPress: () => (checked ? takeBack : give)(tickOf(job)) }
  }
  // Cells found today are for the next visit to answer: a tick now would erase the finding.
  const asksOfCells = flags.includes('swarmCells') && !saved.swarmCells
  const cellsGone = answers.swarmCells === false
  const swarmTick = {
    ...TICK,
    label: t('quickLog.noSwarmCells'),
    checked: cellsGone,
    onPress: () => (cellsGone ? takeBack : give)({ swarmCells: false }),
  }

  function noteWords({ at, text }: NonNullable<typeof lastNote>): string {
    if (inspectedAt && dayOf(at) === dayOf(inspectedAt)) return text
    return t('common.pair', { name: `${t('work.kind.note')} (${age(at)})`, value: text })
  }

  return {
    visited: entry?.inspection ? t('round.alreadyLogged') : inspected,
    warnings: [
      ...flags.map(flag => t(`flag.${flag}`)),
      ...early,
      ...(treatment ? [treatment] : []),
    ],
    colony: [
      ...(work?.supers ? [t('work.supersOn', { count: work.supers }).replace(' ', '\u00A0')] : []),
      ...(queenYear ? [workText.queen(queenYear)] : []),
    ],
    note: lastNote && !isOfPastColony(lastNote.at, work) ? noteWords(lastNote) : null,
    ticks: [...(asksOfCells ? [swarmTick] : []), ...(work?.jobs ?? []).map(jobTick)],
  }
}
