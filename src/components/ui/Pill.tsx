import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, space, tones, type Tone } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface PillProps {
  label: string
  tone: Tone
  icon?: IconName
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const { ground, text } = tones[tone]
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="pill" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
})
