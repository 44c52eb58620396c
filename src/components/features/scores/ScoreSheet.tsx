import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Banner, Row, Sheet } from '@/components/ui'
import { colors, radii, space, tones } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { healthScore, scoreParts, scorePoints } from '@/domain/inspection/score'
import type { Inspection } from '@/domain/records/inspection'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { useWarnings } from '@/hooks/useWarnings'

const PART_NAMES = {
  queen: 'reports.column.queen',
  broodPattern: 'rating.broodPattern.name',
  strength: 'rating.strength.name',
  temperament: 'rating.temperament.name',
  mites: 'flag.mites',
} as const

interface ScoreSheetProps {
  hive: HiveRecord
  /** The inspection that the score comes from. */
  scored?: Inspection
  onClose: () => void
}

/** Shows how parts that add up to less than 100 make the score. */
function Total({ scored }: { scored: Inspection }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { earned, possible } = scorePoints(scored)
  return (
    <Row spread>
      <AppText variant="title">{t('score.title')}</AppText>
      <AppText variant="title">
        {`${formats.number(earned)} / ${possible} → ${healthScore(scored)}`}
      </AppText>
    </Row>
  )
}

export function ScoreSheet({ hive, scored, onClose }: ScoreSheetProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const warnings = useWarnings(hive)
  return (
    <Sheet title={t('score.about')} onClose={onClose}>
      {(scored ? scoreParts(scored) : []).map(({ part, weight, share }) => (
        <View key={part} style={styles.part}>
          <Row spread>
            <AppText>{t(PART_NAMES[part])}</AppText>
            <AppText variant={share === null ? 'caption' : 'title'}>
              {share === null
                ? t('common.notChecked')
                : `${formats.number(weight * share)} / ${weight}`}
            </AppText>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(share ?? 0) * 100}%` }]} />
          </View>
        </View>
      ))}
      {scored && <Total scored={scored} />}
      {warnings.map(({ kind, reason }) => (
        <Banner key={kind} tone="warning" text={t(`warning.name.${kind}`)}>
          <AppText variant="caption" color={tones.warning.text}>
            {reason}
          </AppText>
        </Banner>
      ))}
      <AppText variant="caption">{t('score.aboutParts')}</AppText>
      <AppText variant="caption">
        {t('score.aboutFlags')} {t('warning.about')}
      </AppText>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  part: { gap: space.xs, marginBottom: space.xs },
  track: { borderRadius: radii.round, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radii.round, backgroundColor: colors.primary },
})
