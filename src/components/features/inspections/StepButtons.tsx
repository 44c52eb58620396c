import type { ReactElement } from 'react'
import { GloveButton, GloveRow } from '@/components/glove'
import { useTranslation } from '@/hooks/useTranslation'

interface StepButtonsProps {
  /** Absent on the first step. */
  onPrevious?: () => void
  /** Absent on the last step. */
  onNext?: () => void
  onSave: () => void
  onSteps: () => void
}

// Four, and a little room beside each label.
const ABREAST = 4.2
const stay = (): void => {}

export function StepButtons({
  onPrevious,
  onNext,
  onSave,
  onSteps,
}: StepButtonsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <GloveRow>
      <GloveButton
        icon="chevron-left"
        abreast={ABREAST}
        lines={1}
        label={t('glove.previous')}
        name={t('common.previous')}
        disabled={!onPrevious}
        onPress={onPrevious ?? stay}
      />
      <GloveButton
        icon="format-list-numbered"
        abreast={ABREAST}
        label={t('inspection.steps')}
        onPress={onSteps}
      />
      <GloveButton
        icon="check"
        abreast={ABREAST}
        label={t('common.save')}
        filled={!onNext}
        onPress={onSave}
      />
      <GloveButton
        icon="chevron-right"
        abreast={ABREAST}
        label={t('common.next')}
        filled={!!onNext}
        disabled={!onNext}
        onPress={onNext ?? stay}
      />
    </GloveRow>
  )
}
