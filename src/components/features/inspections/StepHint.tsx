import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { AppText, Banner } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { Step } from '@/domain/inspection/steps'
import { useTranslation } from '@/hooks/useTranslation'
import { DRAWING, DRAWINGS } from './drawings'

const DRAWN_AT: Partial<Record<Step, (keyof typeof DRAWINGS)[]>> = {
  queen: ['eggs', 'larvae', 'playCup', 'swarmCell'],
  broodPattern: ['spotty', 'solid'],
}

export function StepHint({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation()
  const drawings = DRAWN_AT[step]
  return (
    <Banner tone="hint" text={t(`inspection.hint.${step}`)}>
      {drawings && (
        <View style={styles.drawings}>
          {drawings.map(name => (
            <View
              key={name}
              accessible
              role="img"
              aria-label={t(`inspection.drawing.${name}`)}
              style={styles.figure}
            >
              <View style={styles.frame}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}>
                  {DRAWINGS[name]()}
                </Svg>
              </View>
              <AppText variant="caption" color={colors.ink}>
                {t(`inspection.drawing.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Banner>
  )
}

const styles = StyleSheet.create({
  drawings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, flexBasis: '40%', gap: space.xs },
  frame: {
    aspectRatio: DRAWING.width / DRAWING.height,
    borderRadius: space.sm,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
})
