import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { colors, typeScale } from '@/constants/theme'

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale
  color?: string
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  return <Text style={[styles[variant], !!color && { color }, style]} {...props} />
}

// Registered once, because a browser works out a plain style object anew for every text.
const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, type]) => [
      variant,
      { ...type, color: variant === 'caption' ? colors.muted : colors.ink },
    ]),
  ),
)
