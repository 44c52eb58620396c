import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fittingSize, GloveText, useGloveWidth } from '@/components/glove'
import { radii, space, tones } from '@/constants/theme'
import { useBringText } from '@/hooks/useBringText'
import { useTranslation } from '@/hooks/useTranslation'

const MOST_LINES = 4

export function BringCard({ hiveIds }: { hiveIds: readonly string[] }): ReactElement {
  const { t } = useTranslation()
  const needs = useBringText(hiveIds)
  const width = useGloveWidth() - 2 * space.sm
  return (
    <View style={styles.card}>
      <GloveText size={16} color={tones.info.text}>
        {t(needs ? 'bring.title' : 'bring.nothing')}
      </GloveText>
      {needs ? (
        <GloveText size={fittingSize(needs, 24, { width, lines: MOST_LINES })} lines={MOST_LINES}>
          {needs}
        </GloveText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: radii.card, backgroundColor: tones.info.ground },
})
