import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GloveButton, GloveRow } from '@/components/glove'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { prepareQuickLog } from '@/hooks/useQuickLogAhead'
import { goToQuickLog } from '@/hooks/useQuickLogScreen'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'

interface OpenQuickLogButtonProps {
  hive: HiveRecord
  /** For a list row. */
  compact?: boolean
}

export function OpenQuickLogButton({ hive, compact }: OpenQuickLogButtonProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  return (
    <GloveRow style={compact && styles.compact}>
      <GloveButton
        filled={!compact}
        lines={2}
        icon={compact ? 'lightning-bolt' : undefined}
        label={t('quickLog.title')}
        name={t('quickLog.open', { hive: hive.data.name })}
        onPressIn={() => prepareQuickLog(quickLog, hive.id)}
        onPress={() => goToQuickLog({ hiveId: hive.id })}
      />
    </GloveRow>
  )
}

const styles = StyleSheet.create({ compact: { width: 98 } })
