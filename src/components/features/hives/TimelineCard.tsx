import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'

interface TimelineCardProps {
  title: string
  onPress: () => void
  children: ReactNode
  /** Photos and links: buttons of their own, which cannot lie inside the card's. */
  attached: ReactNode
}

export function TimelineCard({ attached, ...card }: TimelineCardProps): ReactElement {
  return (
    <View style={styles.row}>
      <Card {...card} style={styles.card} />
      <View style={styles.attached}>{attached}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.card, backgroundColor: colors.white },
  card: { paddingBottom: space.sm },
  attached: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
})
