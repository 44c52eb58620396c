import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import type { ColorValue, StyleProp, TextStyle } from 'react-native'
import { colors } from '@/constants/theme'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorValue
  style?: StyleProp<TextStyle>
}

/** Always decoration: the control around it carries the name. */
export function Icon({ size = 22, color = colors.ink, ...props }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden size={size} color={color} {...props} />
}
