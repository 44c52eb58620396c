import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, sizes, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Card } from './Card'
import { Icon, type IconName } from './Icon'

interface MenuRowProps {
  icon: IconName
  label: string
  onPress: () => void
}

/** One action in a `Sheet`. */
export function MenuRow({ icon, label, onPress }: MenuRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.row}>
      <Icon name={icon} color={colors.primary} />
      <AppText style={styles.label}>{label}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  label: { flex: 1 },
})
