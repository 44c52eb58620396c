import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { GloveButton, GloveRow } from '@/components/glove'

interface StepButtonsProps {
  /** Absent on the first step. */
  onPrevious?: () => void
  /** Absent on the last step. */
  onNext?: () => void
  onSave: () => void
}

const stay = (): void => {}

export function StepButtons({ onPrevious, onNext, onSave }: StepButtonsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <GloveRow>
      <GloveButton
        icon="chevron-left"
        label={t('common.previous')}
        disabled={!onPrevious}
        onPress={onPrevious ?? stay}
      />
      <GloveButton icon="check" label={t('common.save')} filled={!onNext} onPress={onSave} />
      <GloveButton
        icon="chevron-right"
        label={t('common.next')}
        filled={!!onNext}
        disabled={!onNext}
        onPress={onNext ?? stay}
      />
    </GloveRow>
  )
}
