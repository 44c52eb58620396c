import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Card, Row } from '@/components/ui'
import { colors } from '@/constants/theme'
import { namedSigns } from '@/domain/inspection/diseases'
import { mitesPer100 } from '@/domain/inspection/score'
import { DEFAULT_SAMPLE_BEES, queenFinding, type Inspection } from '@/domain/records/inspection'
import { useFormats } from '@/hooks/useFormats'

/** Every answer that the inspection holds. What was not asked is left out. */
export function InspectionFacts({ data }: { data: Inspection }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { swarmCells, storesKg, diseaseSigns: signs } = data
  const queen = queenFinding(data)
  const mites = mitesPer100(data)
  const yesNo = (yes: boolean): string => t(yes ? 'common.yes' : 'common.no')
  const rated = (rating?: number | null): string | null =>
    rating ? t('inspection.outOfFive', { rating }) : null
  const named = namedSigns(signs ?? []).map(sign => t(`diseaseSign.${sign}`))
  const facts: [string, string | number | null | undefined][] = [
    [t('inspection.step.queen'), queen && t(`queenStatus.${queen}`)],
    [t('inspection.eggs'), data.eggsSeen == null ? null : yesNo(data.eggsSeen)],
    [t('flag.swarmCells'), swarmCells == null ? null : yesNo(swarmCells)],
    [t('rating.broodPattern.name'), rated(data.broodPattern)],
    [t('rating.temperament.name'), rated(data.temperament)],
    [t('rating.strength.name'), rated(data.strength)],
    [t('inspection.framesBees'), data.framesBees],
    [t('inspection.step.broodFrames'), data.broodFrames],
    [t('inspection.step.stores'), storesKg == null ? null : formats.measure('weight', storesKg)],
    [t('mites.count'), data.miteCount],
    [t('mites.sample'), mites === null ? null : (data.sampleBees ?? DEFAULT_SAMPLE_BEES)],
    [t('trend.mites'), mites === null ? null : formats.number(mites, 2)],
    [t('mites.drop'), data.miteDropPerDay],
    [t('flag.disease'), signs && (named.join(', ') || yesNo(signs.length > 0))],
  ]
  return (
    <Card>
      {facts
        .filter(([, value]) => value != null)
        .map(([label, value]) => (
          <Row key={label} spread>
            <AppText color={colors.muted} style={styles.label}>
              {label}
            </AppText>
            <AppText style={styles.value}>
              {typeof value === 'number' ? formats.number(value, 2) : value}
            </AppText>
          </Row>
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
})
