import type { ReactElement } from 'react'
import {
  GloveButton,
  GloveChoice,
  GloveGrid,
  GloveRow,
  type GloveButtonProps,
} from '@/components/glove'
import { chosen, type WorkDetails } from '@/domain/quickLog/answers'
import { FEEDS, type ActionKind } from '@/domain/records/work'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import type { PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'
import { TILE_COLUMNS, workTile } from './workTile'

const BOX_KINDS: ActionKind[] = ['super_added', 'super_removed', 'brood_box_added']
const KINDS: ActionKind[] = [
  'fed',
  ...BOX_KINDS,
  'cells_removed',
  'queen_marked',
  'requeened',
  'split',
  'united',
  'swarmed',
  'died',
]
const BOX_COUNTS = [1, 2, 3, 4, 5]

/** Asks about the feed or boxes ticked last. It is met only by opening the panel again. */
function DetailRow({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const { answers, give } = useQuickAnswers(hiveId)
  const last = chosen(answers.work).findLast(([kind]) => kind === 'fed' || BOX_KINDS.includes(kind))
  if (!last) return null
  const [kind, details] = last
  return kind === 'fed' ? (
    <GloveChoice
      label={t('work.feedKind')}
      options={FEEDS.map(value => ({ value, label: t(`work.feed.${value}`) }))}
      value={details.feed}
      onChange={feed => give({ work: { fed: { feed } } })}
    />
  ) : (
    <GloveChoice
      label={`${t(`work.kind.${kind}`)} ×`}
      options={BOX_COUNTS.map(value => ({ value, label: String(value), size: 28 }))}
      value={details.amount ?? 1}
      onChange={amount => give({ work: { [kind]: { amount } } })}
    />
  )
}

/** One tap records a piece of work and closes the panel. */
export function WorkPanel({ hive, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const workText = useWorkText()
  const { answers, unsaved, saved, give } = useQuickAnswers(hive.id)
  const lastFeed = useHiveSummary(hive.id)?.work.feed?.last[0]

  function record(kind: ActionKind, details: WorkDetails | null): void {
    give({ work: { [kind]: details } })
    show('answers')
  }
  /** A misheard amount that was dropped must not come back with its work. */
  function detailsFor(kind: ActionKind): WorkDetails {
    const wasDropped = unsaved.work?.[kind] === null
    return saved.work?.[kind] ?? (wasDropped ? { feed: null, amount: null } : {})
  }
  const tiles = KINDS.map((kind): GloveButtonProps => ({
    ...workTile(kind),
    label: t(`work.kind.${kind}`),
    checked: !!answers.work?.[kind],
    onPress: () => record(kind, answers.work?.[kind] ? null : detailsFor(kind)),
  }))
  const sameFeed: GloveButtonProps | undefined = lastFeed && {
    icon: 'history',
    size: 16,
    label: workText.feed(lastFeed.feed, lastFeed.amount).replace(/(\d) /, '$1\u00A0'),
    name: `${workText.action({ kind: 'fed', ...lastFeed })}, ${t('rating.lastTime')}`,
    onPress: () => record('fed', lastFeed),
  }

  return (
    <>
      <PanelTitle>{hive.data.name}</PanelTitle>
      <GloveGrid columns={TILE_COLUMNS} buttons={sameFeed ? [...tiles, sameFeed] : tiles} />
      <DetailRow hiveId={hive.id} />
      <GloveRow>
        <GloveButton
          abreast={2}
          icon="calendar-arrow-right"
          size={18}
          lines={1}
          label={t('quickLog.nextTime')}
          checked={chosen(answers.jobs).length > 0}
          onPress={() => show('jobs')}
        />
        <GloveButton filled label={t('common.done')} onPress={() => show('answers')} />
      </GloveRow>
    </>
  )
}
