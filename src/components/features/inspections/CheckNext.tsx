import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/ui'
import { radii, space, tones } from '@/constants/theme'
import type { Step } from '@/domain/inspection/steps'
import { worryAt } from '@/domain/inspection/worries'
import type { Units } from '@/domain/records/settings'
import { useTranslation } from '@/hooks/useTranslation'
import type { InspectionEntryProps } from './inspectionForm'

interface CheckNextProps extends InspectionEntryProps {
  step: Step
  units: Units
}

/** After a worrying answer, what keepers usually check next. */
export function CheckNext({ form, step, units }: CheckNextProps): ReactElement | null {
  const { t } = useTranslation()
  const worry = useWatch({ control: form.control, compute: typed => worryAt(step, typed, units) })
  return worry ? (
    <AppText role="alert" color={tones.warning.text} style={styles.line}>
      {t(`inspection.checkNext.${worry}`)}
    </AppText>
  ) : null
}

const styles = StyleSheet.create({
  line: {
    fontSize: 14,
    lineHeight: 19,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: tones.warning.ground,
    overflow: 'hidden',
  },
})
