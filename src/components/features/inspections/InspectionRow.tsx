import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import { mitesPer100 } from '@/domain/inspection/score'
import { queenFinding } from '@/domain/records/inspection'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { useFormats } from '@/hooks/useFormats'
import { PhotoStrip } from '../photos/PhotoStrip'
import { InspectionWeather } from '../weather/InspectionWeather'
import { InspectionStanding } from './InspectionStanding'

interface InspectionRowProps {
  record: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}

export function InspectionRow({ record, history }: InspectionRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { data } = record
  const queen = queenFinding(data)
  const mites = mitesPer100(data)
  const findings = [
    queen && t(`queenStatus.${queen}`),
    data.temperament && `${t('rating.temperament.name')} ${data.temperament}`,
    data.strength && `${t('rating.strength.name')} ${data.strength}`,
    mites !== null && t('mites.per100', { value: formats.number(mites, 2) }),
  ]
  return (
    <View style={styles.row}>
      <Card
        title={formats.moment(data.at)}
        onPress={() => router.push(`/hive/${data.hiveId}/inspection/${record.id}`)}
        style={styles.findings}
      >
        <InspectionStanding record={record} />
        <AppText variant="caption">{findings.filter(Boolean).join(' · ')}</AppText>
        {data.notes ? <AppText numberOfLines={6}>{data.notes}</AppText> : null}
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
