import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { ActivityIndicator, TouchableRipple } from 'react-native-paper'
import { colors, radii, sizes, space, tones } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { PRESS_TIMING } from './Pressable'

const LOOKS = {
  primary: { ground: colors.primary, text: colors.white },
  secondary: { ground: colors.fill, text: colors.ink },
  danger: tones.bad,
  link: { ground: 'transparent', text: colors.primary },
}

interface ButtonProps {
  label: string
  onPress: () => void
  look?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

// Not Paper's Button, which cuts a long translation off at one line.
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, look = 'primary', icon, busy, disabled, style } = props
  const { ground, text } = LOOKS[look]
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled || busy}
      onPress={onPress}
      {...PRESS_TIMING}
      style={[styles.button, { backgroundColor: ground }, disabled && styles.disabled, style]}
    >
      <>
        {busy && <ActivityIndicator aria-hidden size={18} color={text} />}
        {icon && !busy && <Icon name={icon} size={20} color={text} />}
        <AppText variant="title" color={text} style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.5 },
})
