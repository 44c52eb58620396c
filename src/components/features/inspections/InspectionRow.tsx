import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, Row } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import { standingFlags } from '@/domain/inspection/flags'
import { healthScore, mitesPer100 } from '@/domain/inspection/score'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { useFormats } from '@/hooks/useFormats'
import { PhotoStrip } from '../photos/PhotoStrip'
import { FlagPills } from '../scores/FlagPills'
import { ScoreChip } from '../scores/ScoreChip'
import { SyncBadge } from '../sync/SyncBadge'
import { InspectionWeather } from '../weather/InspectionWeather'

interface InspectionRowProps {
  record: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}

export function InspectionRow({ record, history }: InspectionRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { data } = record
  const mites = mitesPer100(data)
  const unsure = data.queenStatus === 'not_seen' && data.queenAnswer === 'unsure'
  const findings = [
    t(`queenStatus.${unsure ? 'unsure' : data.queenStatus}`),
    `${t('rating.temperament.name')} ${data.temperament}`,
    `${t('rating.strength.name')} ${data.strength}`,
    mites !== null && t('mites.per100', { value: formats.number(mites, 2) }),
  ]
  return (
    <View style={styles.row}>
      <Card
        title={formats.moment(data.at)}
        onPress={() => router.push(`/hive/${data.hiveId}/inspection/${record.id}`)}
        style={styles.findings}
      >
        <Row>
          <ScoreChip score={healthScore(data)} />
          <FlagPills flags={standingFlags([data])} />
          <SyncBadge record={record} />
        </Row>
        <AppText variant="caption">{findings.filter(Boolean).join(' · ')}</AppText>
        {data.notes ? <AppText>{data.notes}</AppText> : null}
        <InspectionWeather inspection={record} history={history} />
      </Card>
      <View style={styles.photos}>
        <PhotoStrip inspection={record} history={history} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.card, backgroundColor: colors.white },
  findings: { paddingBottom: space.sm },
  photos: { paddingHorizontal: space.lg, paddingBottom: space.sm },
})
