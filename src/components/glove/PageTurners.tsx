import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from '@/hooks/useTranslation'
import { GloveButton } from './GloveButton'
import { GloveRow } from './GloveRow'

interface PageTurnersProps {
  /** From 0. */
  page: number
  pageCount: number
  onTurn: (page: number) => void
  /** Buttons that sit between the two. */
  children: ReactNode
}

/** Pages turn by tap, because gloves cannot swipe. */
export function PageTurners({ page, pageCount, onTurn, children }: PageTurnersProps): ReactElement {
  const { t } = useTranslation()
  const turner = (step: 1 | -1): ReactNode =>
    pageCount > 1 && (
      <GloveButton
        debounced
        share={0}
        icon={step > 0 ? 'chevron-right' : 'chevron-left'}
        label={t(step > 0 ? 'glove.next' : 'glove.previous')}
        disabled={page + step < 0 || page + step >= pageCount}
        onPress={() => onTurn(page + step)}
      />
    )
  return (
    <GloveRow>
      {turner(-1)}
      {children}
      {turner(1)}
    </GloveRow>
  )
}
