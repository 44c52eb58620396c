import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/ui'
import { radii, space, tones } from '@/constants/theme'
import { scoreBand } from '@/domain/inspection/score'

const BAND_TONES = { good: tones.good, fair: tones.warning, poor: tones.bad }

export function ScoreChip({ score }: { score: number | undefined }): ReactElement {
  const { t } = useTranslation()
  const { ground, text } = score === undefined ? tones.neutral : BAND_TONES[scoreBand(score)]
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
