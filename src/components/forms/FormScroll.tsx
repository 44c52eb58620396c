import {
  createContext,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, space } from '@/constants/theme'
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/keyboard'

// Leaves room under the focused field for its error.
const CLEARANCE = 64

/** Scrolls the form to one of its fields. */
export const RevealContext = createContext<((field: View) => void) | null>(null)

interface FormScrollProps {
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

export function FormScroll({ footer, children }: FormScrollProps): ReactElement {
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
  const body = useRef<View>(null)
  const [footerHeight, setFooterHeight] = useState(0)
  const { bottom } = useSafeAreaInsets()
  function reveal(field: View): void {
    if (!body.current) return
    field.measureLayout(body.current, (_x, y) => scroll.current?.scrollTo({ y: y - space.lg }))
  }
  return (
    <>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={footerHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={body} collapsable={false} style={styles.body}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
    backgroundColor: colors.white,
  },
})
