import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii } from '@/constants/theme'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { visitsNewestFirst } from '@/domain/inspection/summary'
import type { AnyRecord } from '@/domain/records/record'
import { ScoreHead } from '../scores/ScoreHead'
import { JobList } from '../work/JobList'
import { HiveFacts } from './HiveFacts'
import { LastVisit } from './LastVisit'

interface HiveCardProps {
  hive: HiveRecord
  history: readonly AnyRecord[]
}

/** The head of the record card: what to know before lifting the lid. */
export function HiveCard({ hive, history }: HiveCardProps): ReactElement {
  const visits = visitsNewestFirst(history)
  return (
    <View style={styles.card}>
      <ScoreHead hive={hive} visits={visits} />
      {hive.data.status !== 'dead' && <HiveFacts hive={hive} />}
      <LastVisit hive={hive} visits={visits} />
      {isActive(hive) && <JobList hiveId={hive.id} history={history} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.white, overflow: 'hidden' },
})
