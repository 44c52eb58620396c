import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText, Button, Sheet } from '@/components/ui'
import type { Gap } from '@/domain/reports/register'
import { useTranslation } from '@/hooks/useTranslation'

const EXAMPLES = 3

interface GapsSheetProps {
  gaps: Gap[]
  onExport: () => void
  onClose: () => void
}

export function GapsSheet({ gaps, onExport, onClose }: GapsSheetProps): ReactElement {
  const { t } = useTranslation()
  function nameKeeper(): void {
    onClose()
    router.push('/settings/keeper')
  }
  return (
    <Sheet
      title={t('reports.gapsTitle')}
      onClose={onClose}
      footer={<Button label={t('reports.exportAnyway')} onPress={onExport} />}
    >
      <AppText>{t('reports.gapsText')}</AppText>
      {gaps.map(({ column, records }) => (
        <View key={column}>
          <AppText variant="title">
            {t(`reports.column.${column}` as 'reports.column.dose')}
          </AppText>
          <AppText variant="caption">
            {records.slice(0, EXAMPLES).join('\n')}
            {records.length > EXAMPLES && `\n+${records.length - EXAMPLES}`}
          </AppText>
        </View>
      ))}
      {gaps.some(({ column }) => column.startsWith('keeper')) && (
        <Button look="secondary" label={t('settings.keeper.title')} onPress={nameKeeper} />
      )}
    </Sheet>
  )
}
