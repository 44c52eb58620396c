import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Pressable } from './Pressable'

export interface Option<T> {
  value: T
  label: string
}

interface OptionRowProps {
  role: 'radio' | 'checkbox'
  label: string
  checked: boolean
  onPress: () => void
}

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const

export function OptionRow({ role, label, checked, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.option, pressed && styles.pressed]}
    >
      <Icon name={MARKS[role][checked ? 1 : 0]} color={checked ? colors.primary : colors.outline} />
      <AppText style={styles.label}>{label}</AppText>
    </Pressable>
  )
}

export interface OptionsProps<T> {
  label: string
  options: readonly Option<T>[]
  value: T | null | undefined
  onChange: (value: T) => void
}

export function Options<T>({ label, options, value, onChange }: OptionsProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.fill },
  label: { flex: 1 },
})
