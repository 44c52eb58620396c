import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { TextInput } from 'react-native-paper'
import { colors, radii } from '@/constants/theme'

type OutlinedInputProps = ComponentProps<typeof TextInput> & { label: string }

export function OutlinedInput(props: OutlinedInputProps): ReactElement {
  return (
    <TextInput
      mode="outlined"
      aria-label={props.label}
      outlineColor={colors.border}
      outlineStyle={styles.outline}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ outline: { borderRadius: radii.card } })
