import type { ReactElement } from 'react'
import { GloveButton, GloveRow, type GloveButtonProps } from '@/components/glove'
import { chosen, hasExceptions } from '@/domain/quickLog/answers'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { addPhoto, startAnother } from '@/stores/quickLog/draftActions'
import { openRound } from '@/stores/quickLog/quickLogState'
import type { PanelProps } from './panels'

const TOOLS = 5

export function ToolRow({ hive, show }: Pick<PanelProps, 'hive' | 'show'>): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const { answers, give, entry } = useQuickAnswers(hive.id)
  const latest = useHiveSummary(hive.id)?.latest
  const hasPhoto = useQuickLog(({ drafts }) => !!drafts[hive.id]?.photo)
  const photoLost = useQuickLog(({ failure }) => failure === 'photo') && !hasPhoto
  // Feeding the whole apiary first must not cost the round its "Same as last".
  const isAhead = useQuickLog(state => openRound(state)?.done.includes(hive.id) === false)
  const given = (label: string, has: boolean): Omit<GloveButtonProps, 'onPress'> => ({
    abreast: TOOLS,
    label,
    name: has ? t('quickLog.added', { item: label }) : label,
    checked: has,
  })
  return (
    <GloveRow>
      {entry && (entry.inspection || !isAhead) ? (
        <GloveButton
          abreast={TOOLS}
          icon="plus"
          label={t('quickLog.startAnother')}
          onPress={() => startAnother(quickLog, hive.id)}
        />
      ) : (
        <GloveButton
          abreast={TOOLS}
          icon="history"
          label={t('quickLog.sameAsLast')}
          disabled={!latest}
          onPress={() => give({ temperament: latest?.temperament, strength: latest?.strength })}
        />
      )}
      <GloveButton
        icon="microphone"
        {...given(t('common.notes'), !!answers.notes?.trim())}
        onPress={() => show('notes')}
      />
      <GloveButton
        icon="camera"
        {...given(t(photoLost ? 'quickLog.retake' : 'quickLog.photo'), hasPhoto)}
        onPress={() => (hasPhoto ? show('photo') : addPhoto(quickLog, hive.id))}
      />
      <GloveButton
        icon="hammer-wrench"
        {...given(
          t('quickLog.work'),
          chosen(answers.work).length + chosen(answers.jobs).length > 0,
        )}
        onPress={() => show('work')}
      />
      <GloveButton
        icon="flag"
        {...given(t('quickLog.more'), hasExceptions(answers) || answers.miteCount != null)}
        onPress={() => show('exceptions')}
      />
    </GloveRow>
  )
}
