import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { fonts, space } from '@/constants/theme'
import { AppText } from './AppText'

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="caption" style={styles.title}>
      {children}
    </AppText>
  )
}

const styles = StyleSheet.create({ title: { fontFamily: fonts.medium, marginTop: space.sm } })
