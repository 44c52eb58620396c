import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/constants/theme'
import { AppText } from './AppText'
import { Card } from './Card'
import { Icon, type IconName } from './Icon'

interface LinkRowProps {
  title: string
  detail?: string
  icon?: IconName
  onPress: () => void
  /** Shown beneath the text. */
  children?: ReactNode
}

export function LinkRow({ title, detail, icon, onPress, children }: LinkRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color={colors.primary} />}
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {children}
      </View>
      <Icon name="chevron-right" color={colors.outline} />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  text: { flex: 1, gap: space.xs },
})
