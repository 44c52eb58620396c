import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii, space } from '@/constants/theme'
import type { CardLine, TimelineEntry } from '@/domain/inspection/timeline'
import type { AnyRecord } from '@/domain/records/record'
import { HarvestRow } from '../harvests/HarvestRow'
import { InspectionRow } from '../inspections/InspectionRow'
import { TreatmentRow } from '../treatments/TreatmentRow'
import { DoneJobRow } from '../work/DoneJobRow'
import { WorkRow } from '../work/WorkRow'
import { SeasonHeading } from './SeasonHeading'

interface Context {
  hiveId: string
  history: readonly AnyRecord[]
}

function entryRow({ record, day }: TimelineEntry, { hiveId, history }: Context): ReactElement {
  if (record.type === 'treatment') return <TreatmentRow record={record} />
  if (record.type === 'harvest') return <HarvestRow record={record} />
  if (record.type === 'job') return <DoneJobRow record={record} day={day} />
  if (record.type === 'action') return <WorkRow record={record} hiveId={hiveId} history={history} />
  return <InspectionRow record={record} history={history} />
}

export function TimelineRow({ line, ...context }: Context & { line: CardLine }): ReactElement {
  return (
    <View style={[styles.row, line.isLast ? styles.last : styles.joined]}>
      {line.opensSeason && <SeasonHeading season={line.opensSeason} />}
      <View style={styles.entry}>{entryRow(line, context)}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  // Closes the list's gap, so that a season is one card.
  joined: { marginBottom: -space.sm },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  entry: { backgroundColor: colors.white, borderTopWidth: 1, borderColor: colors.fill },
})
