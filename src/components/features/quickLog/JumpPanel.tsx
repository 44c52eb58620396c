import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { GloveButton, PagedGrid } from '@/components/glove'
import type { Round } from '@/domain/quickLog/round'
import { useYards } from '@/hooks/useLogbook'
import { PanelTitle } from './PanelTitle'

// Names up to this long fit four to a row.
const SHORT_NAME = 8

interface JumpPanelProps {
  round: Round
  /** Null ends the round. */
  onJump: (hiveId: string | null) => void
}

export function JumpPanel({ round, onJump }: JumpPanelProps): ReactElement {
  const { t } = useTranslation()
  const { hiveById } = useYards()
  const hives = round.hiveIds.flatMap(id => hiveById.get(id) ?? [])
  const done = new Set(round.done)
  return (
    <>
      <PanelTitle>{t('round.jump')}</PanelTitle>
      <PagedGrid
        items={hives}
        columns={hives.every(({ data }) => data.name.length <= SHORT_NAME) ? 4 : 2}
        startAt={round.hiveIds.indexOf(round.current ?? '')}
        buttonFor={({ id, data: { name } }) => ({
          label: name,
          name: done.has(id) ? `${name}, ${t('round.logged')}` : name,
          checked: done.has(id),
          size: name.length > 24 ? 13 : 17,
          lines: 3,
          onPress: () => onJump(id),
        })}
      >
        <GloveButton size={16} lines={2} label={t('round.end')} onPress={() => onJump(null)} />
        <GloveButton
          filled
          size={16}
          label={t('common.back')}
          onPress={() => onJump(round.current)}
        />
      </PagedGrid>
    </>
  )
}
