import type { ReactElement } from 'react'
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconName } from '@/components/ui'
import { colors, glove, radii, tones } from '@/constants/theme'
import { GloveText } from './GloveText'

// A gloved finger rolls as it lifts, and the tap must still count.
const ROLL_ALLOWANCE = 40
// More letters than this overflow one of five buttons in a row, at full size.
const LONG_CAPTION = 7
const MARK_SIZE = 18
// The web lights a button 50 ms late, as a quick tap ends. Its save would wait for the next frame.
const LIGHT_AT_ONCE = Platform.select({ web: { delayPressIn: 0 } })

export interface GloveButtonProps {
  label: string
  onPress: () => void
  /** What a screen reader says, where that differs from the label. */
  name?: string
  role?: 'button' | 'radio' | 'checkbox'
  /** Shown by fill and by a tick, never by colour alone. */
  checked?: boolean
  /** The screen's main action. */
  filled?: boolean
  /** Marks last time's answer. */
  previous?: boolean
  invalid?: boolean
  disabled?: boolean
  icon?: IconName
  caption?: string
  size?: number
  lines?: number
  /** Keeps a label of several lines clear of the tick. */
  inset?: boolean
  /** Its share of the row's width. 0 is a square. */
  share?: number
  style?: StyleProp<ViewStyle>
}

/** The one control for gloved hands: at least 64 pt each way, and 7:1 in every state. */
export function GloveButton(props: GloveButtonProps): ReactElement {
  const { label, name, role = 'button', checked, icon, caption, share = 1, disabled } = props
  const dark = checked || props.filled
  const color = dark ? colors.white : disabled ? colors.muted : colors.ink
  return (
    <Pressable
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'button' ? undefined : !!checked}
      disabled={disabled}
      onPress={props.onPress}
      pressRetentionOffset={ROLL_ALLOWANCE}
      {...LIGHT_AT_ONCE}
      style={({ pressed }) => [
        styles.button,
        share ? { flex: share } : styles.square,
        props.invalid && styles.invalid,
        disabled && styles.disabled,
        dark && styles.dark,
        pressed && (dark ? styles.darkPressed : styles.pressed),
        props.style,
      ]}
    >
      {icon && <Icon name={icon} size={24} color={color} />}
      <GloveText
        size={props.size ?? (icon ? 13 : 20)}
        lines={props.lines ?? (icon ? 2 : 1)}
        color={color}
        style={[styles.centred, props.inset && styles.inset]}
      >
        {label}
      </GloveText>
      {caption !== undefined && (
        <GloveText
          size={caption.length > LONG_CAPTION ? 11 : 12}
          color={color}
          style={styles.centred}
        >
          {caption || ' '}
        </GloveText>
      )}
      {checked && <Icon name="check-bold" size={MARK_SIZE} color={color} style={styles.tick} />}
      {props.previous && (
        <Icon name="history" size={MARK_SIZE} color={color} style={styles.previous} />
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: glove.target,
    minHeight: glove.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: glove.border,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  square: { width: glove.target },
  invalid: { borderColor: tones.bad.text, backgroundColor: tones.bad.ground },
  disabled: { borderColor: colors.outline, borderStyle: 'dashed' },
  dark: { borderColor: colors.primaryDeep, backgroundColor: colors.primaryDeep },
  pressed: { backgroundColor: tones.info.ground },
  darkPressed: { backgroundColor: colors.ink },
  centred: { textAlign: 'center', maxWidth: '100%' },
  inset: { paddingHorizontal: MARK_SIZE },
  tick: { position: 'absolute', top: 1, right: 1 },
  previous: { position: 'absolute', top: 1, left: 1 },
})
