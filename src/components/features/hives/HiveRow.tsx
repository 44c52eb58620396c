import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { OpenQuickLogButton } from '../quickLog/OpenQuickLogButton'
import { HiveStanding } from '../scores/HiveStanding'
import { HiveSyncBadge } from '../sync/SyncBadge'
import { TreatmentPill } from '../treatments/TreatmentPill'

export function HiveRow({ hive }: { hive: HiveRecord }): ReactElement {
  return (
    <View style={styles.row}>
      <Card
        title={hive.data.name}
        onPress={() => router.push(`/hive/${hive.id}`)}
        style={styles.details}
      >
        <HiveStanding hive={hive}>
          <TreatmentPill hiveId={hive.id} />
          <HiveSyncBadge hiveId={hive.id} />
        </HiveStanding>
      </Card>
      {isActive(hive) && <OpenQuickLogButton hive={hive} compact />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  details: { flex: 1, paddingVertical: space.md, paddingRight: space.sm, gap: space.xs },
})
