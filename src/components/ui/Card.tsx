import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radii, space } from '@/constants/theme'
import { AppText } from './AppText'

interface CardProps {
  title?: string
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

export function Card({ title, onPress, style, children }: CardProps): ReactElement {
  const content = (
    <>
      {title ? <AppText variant="title">{title}</AppText> : null}
      {children}
    </>
  )
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, style]}
    >
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderRadius: radii.card,
    padding: space.lg,
    gap: space.sm,
  },
  pressed: { backgroundColor: colors.fill },
})
