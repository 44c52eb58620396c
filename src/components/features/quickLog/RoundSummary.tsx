import type { ReactElement } from 'react'
import { fittingSize, GloveButton, GloveText, PagedGrid, useGloveWidth } from '@/components/glove'
import { tones } from '@/constants/theme'
import { isUnwalked, type Round } from '@/domain/quickLog/round'
import { needsAttention, warningsOf } from '@/domain/warnings/warnings'
import { useLoggedHives } from '@/hooks/useLoggedHives'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { useUnsynced } from '@/hooks/useUnsynced'
import { useOutlook } from '@/hooks/useWarnings'
import { holdsAnswers } from '@/stores/quickLog/quickLogState'
import { BringCard } from './BringCard'

// Names up to this long fit two to a row.
const SHORT_NAME = 12

interface RoundSummaryProps {
  round: Round
  onJump: (hiveId: string) => void
  onFinish: () => void
}

function Tally({ text, color }: { text: string; color?: string }): ReactElement {
  const width = useGloveWidth()
  return (
    <GloveText size={fittingSize(text, 22, { width, lines: 1 })} color={color}>
      {text}
    </GloveText>
  )
}

/** Missed and troubled hives come first. Any other can be opened too, to add to its entry. */
export function RoundSummary({ round, onJump, onFinish }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation()
  const outlook = useOutlook()
  const { hiveById } = outlook.hiveIndex
  const { records, photos, isAllSynced } = useUnsynced()
  // The demo's records are on no server.
  const isDemo = useSession().logbook.readOnly
  const width = useGloveWidth()
  const logged = useLoggedHives(round)
  const drafts = useQuickLog(state => state.drafts)
  const unsaved = round.hiveIds.filter(id => holdsAnswers(drafts[id]))
  const missed = round.hiveIds.filter(id => !logged.has(id))
  const uninspected = [...logged].filter(id => isUnwalked(round, id, outlook.summaries))
  const troubled = round.hiveIds.filter(id => {
    const hive = hiveById.get(id)
    return hive && needsAttention(hive, outlook)
  })
  const unsettled = new Set([...missed, ...unsaved, ...troubled, ...uninspected])
  const hives = [...new Set([...unsettled, ...round.hiveIds])].flatMap(id => hiveById.get(id) ?? [])
  const columns = hives.every(({ data }) => data.name.length <= SHORT_NAME) ? 2 : 1
  const title = t('round.doneCount', { done: logged.size, total: round.hiveIds.length })

  function reasonsFor(hiveId: string, most: number): string {
    const { flags = [], latest } = outlook.summaries.get(hiveId) ?? {}
    const hive = hiveById.get(hiveId)
    const warnings = hive ? warningsOf(hive, outlook) : []
    const lowScore = flags.length + warnings.length === 0 && troubled.includes(hiveId)
    const reasons = [
      !logged.has(hiveId) && t('round.missed'),
      holdsAnswers(drafts[hiveId]) && t('hive.unsaved'),
      uninspected.includes(hiveId) && t('round.notInspected'),
      lowScore && t('score.value', { score: latest?.score }),
      ...flags.map(flag => t(`flag.${flag}`)),
      ...warnings.map(({ kind }) => t(`warning.name.${kind}`)),
    ].filter(Boolean)
    // Not a count: "Mites +1" reads as one more mite.
    const rest = reasons.length > most ? ' …' : ''
    return reasons.slice(0, most).join(' · ') + rest || t('round.logged')
  }

  return (
    <>
      <GloveText role="heading" size={fittingSize(title, 36, { width, lines: 1 })}>
        {title}
      </GloveText>
      <Tally text={t('round.missedCount', { total: missed.length })} />
      {uninspected.length > 0 && (
        <Tally
          text={t('common.pair', { name: t('round.notInspected'), value: uninspected.length })}
        />
      )}
      <Tally
        text={t('round.attentionCount', { total: troubled.length })}
        color={troubled.length > 0 ? tones.bad.text : undefined}
      />
      {records > 0 && <Tally text={t('round.waitingCount', { total: records })} />}
      {photos > 0 && <Tally text={t('sync.photosWaiting', { count: photos })} />}
      {isAllSynced && !isDemo && <Tally text={t('round.allSynced')} />}
      <PagedGrid
        items={hives}
        columns={columns}
        buttonFor={({ id, data: { name } }) => ({
          label: name,
          caption: reasonsFor(id, columns === 1 ? 2 : 1),
          captionSize: 16,
          name: `${name}, ${reasonsFor(id, 2)}`,
          invalid: troubled.includes(id),
          checked: !unsettled.has(id),
          inset: true,
          size: 22,
          onPress: () => onJump(id),
        })}
        footer={<BringCard hiveIds={round.hiveIds} />}
      >
        <GloveButton filled label={t('round.finish')} onPress={onFinish} />
      </PagedGrid>
    </>
  )
}
