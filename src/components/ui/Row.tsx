import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'

interface RowProps {
  /** Pushes the first child and the last apart, on one line. Otherwise children wrap. */
  spread?: boolean
  children: ReactNode
}

export function Row({ spread, children }: RowProps): ReactElement {
  return <View style={[styles.row, spread ? styles.spread : styles.wrap]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', gap: space.md },
  wrap: { flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs, flexShrink: 1 },
})
