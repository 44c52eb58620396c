import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { colors, fonts } from '@/constants/theme'

// The screen cannot scroll, so large system text grows this far and then shrinks to fit its box.
const LARGEST_SCALE = 1.3

interface GloveTextProps extends TextProps {
  size: number
  color?: string
  /** The most lines it may take. */
  lines?: number
}

export function GloveText(props: GloveTextProps): ReactElement {
  const { size, color = colors.ink, lines = 1, style, ...text } = props
  return (
    <Text
      numberOfLines={lines}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={LARGEST_SCALE}
      style={[styles.text, { fontSize: size, color }, style]}
      {...text}
    />
  )
}

const styles = StyleSheet.create({ text: { fontFamily: fonts.bold, userSelect: 'none' } })
