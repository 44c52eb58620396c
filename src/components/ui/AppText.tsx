import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { colors, typeScale } from '@/constants/theme'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale
  color?: string
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  const ink = color ?? (variant === 'caption' ? colors.muted : colors.ink)
  return <Text style={[typeScale[variant], { color: ink }, style]} {...props} />
}
