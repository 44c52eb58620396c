import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Pressable, type IconName } from '@/components/ui'
import { colors, glove, radii, tones } from '@/constants/theme'
import { GloveText } from './GloveText'
import { fittingSize } from './textFit'
import { useBounceGuard } from './useBounceGuard'
import { shareOf, useGloveWidth } from './useGloveWidth'

// A gloved finger rolls as it lifts, and the tap must still count.
const ROLL_ALLOWANCE = 40
const MARK_SIZE = 18
const ICON_SIZE = 24
const MOST_ABREAST = 5

export interface GloveButtonProps {
  label: string
  onPress: () => void
  onPressIn?: () => void
  /** What a screen reader says, where that differs from the label. */
  name?: string
  role?: 'button' | 'radio' | 'checkbox'
  /** Shown by fill and by a tick, never by colour alone. */
  checked?: boolean
  /** Stands for no answer, so it stays pale when checked. */
  blank?: boolean
  /** The screen's main action. */
  filled?: boolean
  /** Marks last time's answer. */
  previous?: boolean
  invalid?: boolean
  disabled?: boolean
  icon?: IconName
  caption?: string
  captionSize?: number
  size?: number
  lines?: number
  /** Keeps a label of several lines clear of the tick. */
  inset?: boolean
  /** Its share of the row's width. 0 is a square. */
  share?: number
  /** How many of its width would fill a row. With it, long words shrink to fit. */
  abreast?: number
  /** A line of a checklist: a box, then the label. */
  listed?: boolean
  /** A second tap would count again, so a bounce is ignored. A checkbox always is. */
  debounced?: boolean
  style?: StyleProp<ViewStyle>
}

const Face = memo(function Face(props: GloveButtonProps): ReactElement {
  const { label, name, role = 'button', checked, caption, share = 1, disabled, listed } = props
  const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline'
  const icon = listed ? box : props.icon
  const dark = (checked && !props.blank) || props.filled
  const color = dark ? colors.white : disabled ? colors.muted : colors.ink
  const [deaf, deafen] = useBounceGuard()
  const row = useGloveWidth()
  const minWidth = Math.min(glove.target, shareOf(row, MOST_ABREAST))
  const isSquare = !share && !props.abreast
  const inside = (isSquare ? glove.target : shareOf(row, props.abreast)) - 2 * glove.border
  const width = inside - (listed ? ICON_SIZE + 2 * glove.border : props.inset ? 2 * MARK_SIZE : 0)
  const lines = props.lines ?? (icon ? 2 : 1)
  const fitted = (text: string, size: number, most: number): number =>
    props.abreast || isSquare ? fittingSize(text, size, { width, lines: most }) : size

  function press(): void {
    if (props.debounced || role === 'checkbox') deafen()
    props.onPress()
  }

  return (
    <Pressable
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'button' ? undefined : !!checked}
      disabled={disabled}
      onPress={press}
      onPressIn={props.onPressIn}
      pressRetentionOffset={ROLL_ALLOWANCE}
      style={({ pressed }) => [
        styles.button,
        share ? { flex: share, minWidth } : styles.square,
        listed && styles.listed,
        deaf && styles.deaf,
        checked && props.blank && styles.blank,
        props.invalid && styles.invalid,
        disabled && styles.disabled,
        dark && styles.dark,
        pressed && !disabled && (dark ? styles.darkPressed : styles.pressed),
        props.style,
      ]}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
      <GloveText
        size={fitted(label, props.size ?? (icon ? 13 : 20), lines)}
        lines={lines}
        color={color}
        style={[listed ? styles.beside : styles.centred, props.inset && styles.inset]}
      >
        {label}
      </GloveText>
      {caption !== undefined && (
        <GloveText
          size={fitted(caption, props.captionSize ?? 12, 1)}
          color={color}
          style={styles.centred}
        >
          {caption || ' '}
        </GloveText>
      )}
      {checked && !listed && (
        <Icon name="check-bold" size={MARK_SIZE} color={color} style={styles.tick} />
      )}
      {props.previous && (
        <Icon name="history" size={MARK_SIZE} color={color} style={styles.previous} />
      )}
    </Pressable>
  )
})

/** The one control for gloved hands: 64 pt each way wherever five fit abreast, and always 7:1. */
export function GloveButton({ onPress, ...look }: GloveButtonProps): ReactElement {
  // Every handler changes with the hive, but only the few buttons that look different are redrawn.
  const handler = useRef(onPress)
  useLayoutEffect(() => {
    handler.current = onPress
  })
  const press = useCallback(() => handler.current(), [])
  return <Face {...look} onPress={press} />
}

const styles = StyleSheet.create({
  button: {
    minHeight: glove.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: glove.border,
    borderColor: colors.ink,
    backgroundColor: colors.white,
  },
  square: { width: glove.target },
  listed: { flexDirection: 'row', paddingLeft: glove.border, gap: glove.border },
  beside: { flex: 1, textAlign: 'left' },
  deaf: { pointerEvents: 'none' },
  blank: { borderColor: colors.outline, backgroundColor: colors.border },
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
