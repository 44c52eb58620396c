import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon } from '@/components/ui'
import { colors, fonts, radii, space } from '@/constants/theme'
import { useTranslation } from '@/hooks/useTranslation'
import { columns } from './TimelineLine'

const HEADS = [
  ['score', 'heart-pulse'],
  ['queen', 'crown-outline'],
  ['temperament', 'emoticon-outline'],
  ['strength', 'bee'],
  ['broodFrames', 'hexagon-multiple-outline'],
  ['mites', 'bug-outline'],
] as const

export function SeasonHeading({ season }: { season: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={[columns.line, styles.heading]}>
      <AppText role="heading" aria-level={2} variant="caption" style={[columns.day, styles.season]}>
        {season}
      </AppText>
      {/* Each cell below says its own name. */}
      {HEADS.map(([column, icon]) => (
        <View aria-hidden key={column} style={columns.cell}>
          <Icon name={icon} size={16} color={colors.primaryDeep} />
          <AppText allowFontScaling={false} style={styles.name}>
            {t(`hiveCard.column.${column}`)}
          </AppText>
        </View>
      ))}
      <View style={columns.tick} />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  season: { fontFamily: fonts.semibold, color: colors.primaryDeep },
  name: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 14, color: colors.primaryDeep },
})
