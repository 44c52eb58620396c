import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space, tones, type Tone } from '@/constants/theme'
import { AppText } from './AppText'
import { Icon } from './Icon'

interface BannerProps {
  /** "hint" is the pale blue box with a bulb. "bad" is announced at once. */
  tone: 'hint' | Extract<Tone, 'info' | 'warning' | 'bad'>
  text: string
  children?: ReactNode
}

const ICONS = {
  hint: 'lightbulb-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
} as const

export function Banner({ tone, text, children }: BannerProps): ReactElement {
  const look = tone === 'hint' ? { ground: colors.primaryTint, text: colors.ink } : tones[tone]
  return (
    <View style={[styles.banner, { backgroundColor: look.ground }, tone === 'hint' && styles.hint]}>
      <Icon name={ICONS[tone]} color={tone === 'hint' ? colors.primary : look.text} />
      <View style={styles.content}>
        <AppText role={tone === 'bad' ? 'alert' : undefined} color={look.text}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radii.card },
  hint: { borderWidth: 1, borderColor: colors.primaryBorder },
  content: { flex: 1, gap: space.sm },
})
