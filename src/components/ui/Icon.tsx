import type { ReactElement } from 'react'
import { StyleSheet, Text, type ColorValue, type StyleProp, type TextStyle } from 'react-native'
import { GLYPHS, ICON_FONT } from '@/constants/glyphs'
import { colors } from '@/constants/theme'

export type IconName = keyof typeof GLYPHS

interface IconProps {
  name: IconName
  size?: number
  color?: ColorValue
  style?: StyleProp<TextStyle>
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 22, color = colors.ink, style }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color }, style]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  )
}

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT, userSelect: 'none' } })
