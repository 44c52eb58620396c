import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface EmptyStateProps {
  icon: IconName
  title: string
  text?: string
  /** What to do next. */
  children?: ReactNode
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color={colors.primary} />
      </View>
      <AppText variant="sheetTitle" style={styles.centred}>
        {title}
      </AppText>
      {text ? (
        <AppText color={colors.muted} style={styles.centred}>
          {text}
        </AppText>
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { padding: space.xl, gap: space.md },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  centred: { textAlign: 'center' },
})
