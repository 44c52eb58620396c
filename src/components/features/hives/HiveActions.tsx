import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon, Pressable, type IconName } from '@/components/ui'
import { colors, fonts, radii, space } from '@/constants/theme'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useTranslation } from '@/hooks/useTranslation'

function tile(icon: IconName, label: string, onPress: () => void): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <Icon name={icon} color={colors.primary} />
      <AppText variant="pill" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  )
}

export function HiveActions({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const { mayUsePro } = usePlanGate()
  const add = (kind: 'work' | 'job' | 'treatment' | 'harvest') => (): void => {
    if (kind !== 'harvest' || mayUsePro('harvests')) router.push(`/hive/${hive.id}/${kind}/new`)
  }
  return (
    <View style={styles.tiles}>
      {tile('tools', t('work.record'), add('work'))}
      {isActive(hive) && tile('playlist-plus', t('job.add'), add('job'))}
      {tile('pill', t('hiveDetail.addTreatment'), add('treatment'))}
      {tile('beehive-outline', t('hiveDetail.addHarvest'), add('harvest'))}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: 10, paddingHorizontal: 2 },
  pressed: { backgroundColor: colors.fill },
  label: { fontFamily: fonts.medium, textAlign: 'center' },
})
