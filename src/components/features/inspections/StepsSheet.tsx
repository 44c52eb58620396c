import type { ReactElement } from 'react'
import { Sheet } from '@/components/ui'
import { isAnswered, STEPS, type Step } from '@/domain/inspection/steps'
import { useTranslation } from '@/hooks/useTranslation'
import { GlovePairs } from './GlovePairs'
import type { InspectionEntryProps } from './inspectionForm'

interface StepsSheetProps extends InspectionEntryProps {
  current: Step
  onChoose: (step: Step) => void
}

export function StepsSheet({ form, current, onChoose }: StepsSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t('inspection.steps')} onClose={() => onChoose(current)}>
      <GlovePairs
        role="button"
        label={t('inspection.steps')}
        buttons={STEPS.map(step => {
          const label = t(`inspection.step.${step}`)
          const caption = isAnswered(step, form.getValues()) ? t('inspection.answered') : undefined
          const name = caption && `${label}, ${caption}`
          return {
            label,
            caption,
            name,
            abreast: 2.3,
            filled: step === current,
            onPress: () => onChoose(step),
          }
        })}
      />
    </Sheet>
  )
}
