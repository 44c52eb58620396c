import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { glove } from '@/constants/theme'

export function GloveRow({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...props} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: glove.gap, minHeight: glove.target },
})
