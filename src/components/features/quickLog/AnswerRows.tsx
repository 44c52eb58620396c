import type { ReactElement } from 'react'
import { GloveChoice, RatingChoice } from '@/components/glove'
import type { QuickProblem } from '@/domain/quickLog/answers'
import { queenAnswerField } from '@/domain/records/inspection'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useTranslation } from '@/hooks/useTranslation'

export function AnswerRows({ hiveId }: { hiveId: string }): ReactElement {
  const { t } = useTranslation()
  const { answers, give } = useQuickAnswers(hiveId)
  const latest = useHiveSummary(hiveId)?.latest
  const problems = useQuickLog(state => state.problems)
  const pointAt = (row: QuickProblem, answered: unknown): string | undefined =>
    problems.includes(row) && !answered ? t('quickLog.chooseOne') : undefined
  return (
    <>
      <GloveChoice
        label={t('quickLog.queenSeen')}
        options={queenAnswerField.options.map(value => ({ value, label: t(`common.${value}`) }))}
        value={answers.queen}
        onChange={queen => give({ queen })}
        extra={{
          icon: answers.eggsSeen ? 'egg' : 'egg-outline',
          label: t('quickLog.eggs'),
          size: 18,
          lines: 1,
          checked: !!answers.eggsSeen,
          onPress: () => give({ eggsSeen: answers.eggsSeen ? null : true }),
        }}
        problem={pointAt('queen', answers.queen ?? answers.eggsSeen)}
      />
      {(['temperament', 'strength'] as const).map(scale => (
        <RatingChoice
          key={scale}
          scale={scale}
          value={answers[scale]}
          previous={latest?.[scale]}
          onChange={rating => give({ [scale]: rating })}
          problem={pointAt(scale, answers[scale])}
        />
      ))}
    </>
  )
}
