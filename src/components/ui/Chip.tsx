import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, fonts, radii, sizes, space, tones } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'

interface ChipProps {
  label: string
  onPress: () => void
  icon?: IconName
  /** What it chooses, if it opens a list and `label` is the present choice. */
  chooses?: string
  /** A filter that is narrowing its list. */
  active?: boolean
}

/** A small button, for where several share a line with the content. */
export function Chip({ label, onPress, icon, chooses, active }: ChipProps): ReactElement {
  const { ground, text } = active ? tones.info : { ground: colors.fill, text: colors.ink }
  return (
    <Pressable
      role="button"
      aria-label={chooses ? `${chooses}: ${label}` : label}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, { backgroundColor: pressed ? colors.border : ground }]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="caption" color={text} style={[styles.label, !!chooses && styles.choice]}>
        {label}
      </AppText>
      {chooses ? <Icon name="chevron-down" size={18} color={text} /> : null}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium, textAlign: 'center' },
  choice: { flexGrow: 1, textAlign: 'left', paddingLeft: space.xs },
})
