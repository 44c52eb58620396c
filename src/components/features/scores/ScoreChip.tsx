import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui'
import { radii, space, tones } from '@/constants/theme'
import { scoreBand } from '@/domain/inspection/score'

const BAND_TONES = { good: tones.good, fair: tones.warning, poor: tones.bad }

interface ScoreChipProps {
  score: number | undefined
  /** The last score of a hive that is dead or archived. */
  muted?: boolean
}

export function ScoreChip({ score, muted }: ScoreChipProps): ReactElement {
  const { t } = useTranslation()
  const { ground, text } =
    score === undefined || muted ? tones.neutral : BAND_TONES[scoreBand(score)]
  return (
    <View
      accessible
      role="img"
      aria-label={score === undefined ? t('score.none') : t('score.value', { score })}
      style={[styles.chip, { backgroundColor: ground }]}
    >
      <AppText variant="title" color={text}>
        {score ?? '—'}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 44,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.sheet,
  },
})
