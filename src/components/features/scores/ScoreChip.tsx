import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui'
import { fonts, radii, space, tones } from '@/constants/theme'
import { scoreBand } from '@/domain/inspection/score'
import { useTranslation } from '@/hooks/useTranslation'

const BAND_TONES = { good: tones.good, fair: tones.warning, poor: tones.bad }

interface ScoreChipProps {
  score: number | undefined
  /** The last score of a hive that is dead or archived. */
  muted?: boolean
  size?: 'small' | 'medium' | 'large'
}

export function ScoreChip({ score, muted, size = 'medium' }: ScoreChipProps): ReactElement {
  const { t } = useTranslation()
  const { ground, text } =
    score === undefined || muted ? tones.neutral : BAND_TONES[scoreBand(score)]
  return (
    <View
      accessible
      role="img"
      aria-label={score === undefined ? t('score.none') : t('score.value', { score })}
      style={[styles.chip, styles[size], { backgroundColor: ground }]}
    >
      <AppText variant="title" color={text} style={figures[size]}>
        {score ?? '—'}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.notice },
  small: { minWidth: 34 },
  medium: { minWidth: 44, paddingHorizontal: space.sm },
  large: { minWidth: 68, minHeight: 60 },
})

const figures = StyleSheet.create({
  small: { fontSize: 14 },
  medium: {},
  large: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
})
