import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { space } from '@/constants/theme'

export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
})
