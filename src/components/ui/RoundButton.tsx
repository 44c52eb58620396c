import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'

const LARGEST_COUNT = 99

interface RoundButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  /** Shown as a badge. `label` must say it too. */
  count?: number
}

export function RoundButton({ icon, label, onPress, count = 0 }: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="pill" color={colors.white} maxFontSizeMultiplier={1.2}>
            {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
          </AppText>
        </View>
      )}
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
  badge: {
    position: 'absolute',
    top: -2,
    right: -space.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
  pressed: { backgroundColor: colors.border },
})
