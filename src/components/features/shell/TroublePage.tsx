import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { EmptyState } from '@/components/ui'
import { colors } from '@/constants/theme'

/** Needs neither a session nor a navigator, since either may be what has failed. */
export function TroublePage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
})
