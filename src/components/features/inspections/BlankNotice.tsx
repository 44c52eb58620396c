import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Banner } from '@/components/ui'
import { unanswered } from '@/domain/inspection/form'
import { firstStepAsking, type Step } from '@/domain/inspection/steps'
import { useTranslation } from '@/hooks/useTranslation'
import type { InspectionEntryProps } from './inspectionForm'

/** Says why Save came to this step, until the step is answered. */
export function BlankNotice({
  form,
  step,
}: InspectionEntryProps & { step: Step }): ReactElement | null {
  const { t } = useTranslation()
  const blank = firstStepAsking(unanswered(useWatch({ control: form.control })))
  return blank === step ? <Banner tone="warning" text={t('inspection.blanks')} /> : null
}
