import { chosen, type QuickAnswers } from '@/domain/quickLog/answers'
import { useWorkText } from './useWorkText'
import { useWording } from './useWording'

export const COUNT_NAMES = {
  broodFrames: 'inspection.step.broodFrames',
  framesBees: 'inspection.framesBees',
  miteCount: 'glove.mites',
  miteDropPerDay: 'mites.drop',
} as const

interface WordedAnswer {
  text: string
  /** The change that takes it back. */
  undo: QuickAnswers
}

/** Words for each fact among some answers, the notes aside. */
export function useAnswerWords(): (answers: QuickAnswers) => WordedAnswer[] {
  const { t, formats } = useWording()
  const workText = useWorkText()
  const pair = (name: string, value: string): string => t('common.pair', { name, value })
  const figure = (name: string, value?: number | null): string | false =>
    value != null && pair(name, formats.number(value)).replace(/ (?=\S+$)/, '\u00A0')
  const sign = (name: string, seen?: boolean | null): string | false =>
    seen != null && (seen ? name : pair(name, t('common.no')))

  return answers => {
    const { queen, queenless, checkNextVisit } = answers
    const queenWords = { yes: 'seen', no: 'not_seen', unsure: 'unsure' } as const
    const findings = {
      queen: queen && !queenless && t(`queenStatus.${queenWords[queen]}`),
      queenless: queenless && t('flag.queenless'),
      eggsSeen: sign(t('queenStatus.eggs_only'), answers.eggsSeen),
      temperament: figure(t('rating.temperament.name'), answers.temperament),
      strength: figure(t('rating.strength.name'), answers.strength),
      swarmCells: sign(t('flag.swarmCells'), answers.swarmCells),
      disease: sign(t('flag.disease'), answers.disease),
      miteCount: figure(t(COUNT_NAMES.miteCount), answers.miteCount),
      miteDropPerDay: figure(t(COUNT_NAMES.miteDropPerDay), answers.miteDropPerDay),
      broodFrames: figure(t(COUNT_NAMES.broodFrames), answers.broodFrames),
      framesBees: figure(t(COUNT_NAMES.framesBees), answers.framesBees),
      checkNextVisit: checkNextVisit && t('flag.checkNextVisit'),
    }
    return [
      ...Object.entries(findings).flatMap(([key, text]) =>
        text ? { text, undo: { [key]: null } } : [],
      ),
      ...chosen(answers.work).map(([kind, details]) => ({
        text: workText.action({ kind, ...details }),
        undo: { work: { [kind]: null } },
      })),
      ...chosen(answers.jobs).map(([key, { text = '', inDays }]) => {
        const job = workText.job({ kind: key === 'other' ? null : key, text })
        const due = inDays ? `, ${t('quickLog.inDays', { count: inDays })}` : ''
        return { text: pair(t('quickLog.nextTime'), job + due), undo: { jobs: { [key]: null } } }
      }),
    ]
  }
}
