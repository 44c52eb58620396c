import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon, Pressable, type IconName } from '@/components/ui'
import { colors, fonts, radii, sizes, space, tones, type Tone } from '@/constants/theme'

interface TodayLineProps {
  icon: IconName
  tone: Tone
  title: string
  detail: string
  onPress: () => void
}

export function TodayLine({ icon, tone, title, detail, onPress }: TodayLineProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <View style={[styles.square, { backgroundColor: tones[tone].ground }]}>
        <Icon name={icon} size={20} color={tones[tone].text} />
      </View>
      <View style={styles.text}>
        <AppText numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color={colors.outline} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.xs,
  },
  pressed: { opacity: 0.6 },
  square: { padding: space.sm, borderRadius: radii.card },
  text: { flex: 1 },
  title: { fontFamily: fonts.medium },
})
