import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { colors, radii, sizes } from '@/constants/theme'
import { Icon, type IconName } from './Icon'

interface RoundButtonProps {
  icon: IconName
  label: string
  onPress: () => void
}

export function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.border },
})
