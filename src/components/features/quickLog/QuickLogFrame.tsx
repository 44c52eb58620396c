import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, glove, sizes } from '@/constants/theme'

export function QuickLogFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <View testID="quick-log" style={styles.column}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.widestPage,
    alignSelf: 'center',
    padding: glove.margin,
    gap: glove.gap,
  },
})
