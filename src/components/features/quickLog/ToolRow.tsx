import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { GloveButton, GloveRow } from '@/components/glove'
import { countExceptions } from '@/domain/quickLog/answers'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { addPhoto } from '@/stores/quickLog/draftActions'
import type { PanelProps } from './panels'

export function ToolRow({ hive, show }: Pick<PanelProps, 'hive' | 'show'>): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const { answers, give } = useQuickAnswers(hive.id)
  const latest = useHiveSummary(hive.id)?.latest
  const hasPhoto = useQuickLog(({ drafts }) => !!drafts[hive.id]?.photo)
  const given = (
    label: string,
    has: boolean,
  ): { label: string; name: string; checked: boolean } => ({
    label,
    name: has ? t('quickLog.added', { item: label }) : label,
    checked: has,
  })
  return (
    <GloveRow>
      <GloveButton
        share={1.3}
        icon="history"
        label={t('quickLog.sameAsLast')}
        disabled={!latest}
        onPress={() => give({ temperament: latest?.temperament, strength: latest?.strength })}
      />
      <GloveButton
        icon="microphone"
        {...given(t('common.notes'), !!answers.notes?.trim())}
        onPress={() => show('notes')}
      />
      <GloveButton
        icon="camera"
        {...given(t('quickLog.photo'), hasPhoto)}
        onPress={() => (hasPhoto ? show('photo') : addPhoto(quickLog, hive.id))}
      />
      <GloveButton
        icon="flag"
        {...given(t('quickLog.more'), countExceptions(answers) > 0)}
        onPress={() => show('exceptions')}
      />
    </GloveRow>
  )
}
