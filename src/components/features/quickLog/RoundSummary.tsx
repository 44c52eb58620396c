import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { GloveButton, GloveText, PagedGrid } from '@/components/glove'
import { tones } from '@/constants/theme'
import { needsAttention } from '@/domain/inspection/summary'
import { missedHives, type Round } from '@/domain/quickLog/round'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSummaries } from '@/hooks/useSummaries'
import { useUnsyncedCount } from '@/hooks/useUnsyncedCount'

interface RoundSummaryProps {
  round: Round
  onJump: (hiveId: string) => void
  onFinish: () => void
}

export function RoundSummary({ round, onJump, onFinish }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation()
  const { hiveById } = useHiveIndex()
  const summaries = useSummaries()
  const unsynced = useUnsyncedCount()
  const missed = missedHives(round)
  const troubled = round.hiveIds.filter(id => needsAttention(summaries.get(id)))

  function reasonsFor(hiveId: string): string {
    const { flags = [], latest } = summaries.get(hiveId) ?? {}
    const lowScore = flags.length === 0 && troubled.includes(hiveId)
    const reasons = [
      missed.includes(hiveId) && t('round.missed'),
      lowScore && t('score.value', { score: latest?.score }),
      ...flags.map(flag => t(`flag.${flag}`)),
    ].filter(Boolean)
    const extra = reasons.length - 2
    return reasons.slice(0, 2).join(' · ') + (extra > 0 ? ` +${extra}` : '')
  }

  return (
    <>
      <GloveText role="heading" size={28} lines={2}>
        {t('round.doneCount', { done: round.done.length, total: round.hiveIds.length })}
      </GloveText>
      <GloveText size={18}>{t('round.missedCount', { total: missed.length })}</GloveText>
      <GloveText size={18} color={troubled.length > 0 ? tones.bad.text : undefined}>
        {t('round.attentionCount', { total: troubled.length })}
      </GloveText>
      <GloveText size={18}>
        {unsynced > 0 ? t('round.waitingCount', { total: unsynced }) : t('round.allSynced')}
      </GloveText>
      <PagedGrid
        items={[...new Set([...missed, ...troubled])].flatMap(id => hiveById.get(id) ?? [])}
        columns={1}
        buttonFor={({ id, data: { name } }) => ({
          label: name,
          caption: reasonsFor(id),
          name: `${name}, ${reasonsFor(id)}`,
          size: name.length > 22 ? 15 : 20,
          lines: 2,
          onPress: () => onJump(id),
        })}
      >
        <GloveButton filled label={t('round.finish')} onPress={onFinish} />
      </PagedGrid>
    </>
  )
}
