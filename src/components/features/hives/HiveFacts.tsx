import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { queenColour, queenYearOf } from '@/domain/work/queen'
import { useHiveSummary, useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import { knowsEveryHive } from '@/services/logbook/logbookState'
import { cardStyles } from './cardStyles'

/** The queen, with the colour of her mark, and the supers. */
export function HiveFacts({ hive }: { hive: HiveRecord }): ReactElement | null {
  const { t } = useTranslation()
  const text = useWorkText()
  const work = useHiveSummary(hive.id)?.work
  const year = queenYearOf(hive.data, work)
  if (!useLogbook(knowsEveryHive) && !year && !work) return null
  return (
    <View style={[cardStyles.part, styles.facts]}>
      {year ? (
        <View style={styles.fact}>
          <View style={[styles.mark, { backgroundColor: queenColour(year) }]} />
          <AppText variant="caption" color={colors.ink}>
            {text.queen(year)}
          </AppText>
        </View>
      ) : (
        <View style={styles.fact}>
          <Icon name="crown-outline" size={18} color={colors.muted} />
          <AppText variant="caption">{t('hiveCard.noQueenYear')}</AppText>
        </View>
      )}
      {work?.supers !== undefined && (
        <View style={styles.fact}>
          <Icon name="layers-outline" size={18} color={colors.muted} />
          <AppText variant="caption" color={colors.ink}>
            {t('work.supersOn', { count: work.supers })}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingVertical: 10 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mark: {
    width: 14,
    height: 14,
    margin: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
})
