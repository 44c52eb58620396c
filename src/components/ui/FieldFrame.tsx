import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, space } from '@/constants/theme'
import { AppText } from './AppText'

export interface FieldNote {
  error?: string
  /** Shown beneath the field while it has no error. */
  help?: string
}

export function FieldMessage({ error, help }: FieldNote): ReactElement | null {
  if (!error && !help) return null
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? colors.error : undefined}
      style={styles.message}
    >
      {error ?? help}
    </AppText>
  )
}

interface FieldFrameProps extends FieldNote {
  label: string
  children: ReactNode
}

/** The box and small label of a field that is not Paper's text input. */
export function FieldFrame({ label, error, help, children }: FieldFrameProps): ReactElement {
  return (
    <View>
      <View style={[styles.box, !!error && styles.invalid]}>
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
  invalid: { borderColor: colors.error },
  message: { marginTop: space.xs, marginLeft: space.xs },
})
