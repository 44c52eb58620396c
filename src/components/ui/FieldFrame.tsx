import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, space } from '@/constants/theme'
import { AppText } from './AppText'

export interface FieldNote {
  error?: string
  help?: string
}

/** The help stays beside an error, since it often says how to put that right. */
export function FieldMessage({ error, help }: FieldNote): ReactElement {
  return (
    <>
      {error ? (
        <AppText role="alert" variant="caption" color={colors.error} style={styles.message}>
          {error}
        </AppText>
      ) : null}
      {help ? (
        <AppText variant="caption" style={styles.message}>
          {help}
        </AppText>
      ) : null}
    </>
  )
}

interface FieldFrameProps extends FieldNote {
  label: string
  focused?: boolean
  children: ReactNode
}

/** The box and small label of a field that is not Paper's text input. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, error, help, focused, children } = props
  return (
    <View>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <AppText aria-hidden variant="caption">
          {label}
        </AppText>
        {children}
      </View>
      <FieldMessage error={error} help={help} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  message: { marginTop: space.xs, marginLeft: space.xs },
})
