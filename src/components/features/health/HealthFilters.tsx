import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChipRow, Choice } from '@/components/ui'
import { space } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { CONCERNS } from '@/domain/search/concerns'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { concernName } from '@/lib/concernText'
import { apiaryOptions } from '../apiaries/apiaryOptions'

/** An empty filter lets every hive through. */
interface HealthFiltersProps {
  apiaryId: string
  flag: string
  byFlag: ReadonlyMap<string, readonly HiveRecord[]>
}

export function HealthFilters({ apiaryId, flag, byFlag }: HealthFiltersProps): ReactElement {
  const { t } = useTranslation()
  const apiaries = apiaryOptions(useHiveIndex())
  const flags = (['attention', ...CONCERNS] as const).map(value => {
    const name = value === 'attention' ? t('health.attention') : concernName(value, t)
    return { value, label: `${name} (${byFlag.get(value)?.length ?? 0})` }
  })
  return (
    <View style={styles.filters}>
      <ChipRow>
        <Choice
          chip={{ active: !!apiaryId }}
          label={t('health.apiary')}
          options={[{ value: '', label: t('reports.allApiaries') }, ...apiaries]}
          value={apiaryId}
          onChange={apiary => router.setParams({ apiary })}
        />
        <Choice
          chip={{ active: !!flag }}
          label={t('health.flag')}
          options={[{ value: '', label: t('hiveChoice.all') }, ...flags]}
          value={flag}
          onChange={chosen => router.setParams({ flag: chosen })}
        />
      </ChipRow>
    </View>
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingBottom: space.xs },
})
