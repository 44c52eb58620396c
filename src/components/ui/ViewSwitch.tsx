import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, sizes } from '@/constants/theme'
import { AppText } from './AppText'
import type { Option } from './Options'
import { Pressable } from './Pressable'

interface ViewSwitchProps<T> {
  options: readonly Option<T>[]
  value: T
  onChange: (value: T) => void
}

export function ViewSwitch<T>({ options, value, onChange }: ViewSwitchProps<T>): ReactElement {
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(option => {
        const chosen = option.value === value
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.view,
              chosen && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant={chosen ? 'title' : 'body'}
              color={chosen ? colors.primary : colors.muted}
            >
              {option.label}
            </AppText>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  view: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.fill },
})
