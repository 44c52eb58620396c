import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radii, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Pressable } from './Pressable'

interface CardProps {
  title?: string
  onPress?: () => void
  /** Stands out inside a white card. */
  tinted?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

export function Card({ title, onPress, tinted, style, children }: CardProps): ReactElement {
  const content = (
    <>
      {title ? <AppText variant="title">{title}</AppText> : null}
      {children}
    </>
  )
  const look = [styles.card, tinted && styles.tinted]
  if (!onPress) return <View style={[look, style]}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && styles.pressed, style]}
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
  tinted: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.fill },
})
