import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState } from '@/components/ui'
import { colors } from '@/constants/theme'
import { resumeSession } from '@/stores/sessionStore'

export function StartupTrouble({ kind }: { kind: 'unreadable' | 'inAnotherTab' }): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.page}>
      {kind === 'unreadable' ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('failure.unreadableTitle')}
          text={t('failure.unreadable')}
        >
          <Button label={t('common.retry')} onPress={resumeSession} />
        </EmptyState>
      ) : (
        <EmptyState icon="tab" title={t('otherTab.title')} text={t('otherTab.text')}>
          {/* Only a browser has tabs. A reload drops pages that the other tab has since changed. */}
          <Button label={t('otherTab.useHere')} onPress={() => window.location.reload()} />
        </EmptyState>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
})
