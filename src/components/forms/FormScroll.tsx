import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from '@/lib/keyboard'
import { space } from '@/constants/theme'

// Leaves room under the focused field for its error.
const CLEARANCE = 64

export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.body}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({ body: { padding: space.lg, gap: space.md } })
