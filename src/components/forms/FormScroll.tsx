import { createContext, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'
import { KeyboardAwareScrollView } from '@/lib/keyboard'

// Leaves room under the focused field for its error.
const CLEARANCE = 64

/** Scrolls the form to one of its fields. */
export const RevealContext = createContext<((field: View) => void) | null>(null)

export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  const body = useRef<View>(null)
  function reveal(field: View): void {
    if (!body.current) return
    field.measureLayout(body.current, (_x, y) => scroll.current?.scrollTo({ y: y - space.lg }))
  }
  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={body} collapsable={false} style={styles.body}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({ body: { padding: space.lg, gap: space.md } })
