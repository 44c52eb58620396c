import { router, useFocusEffect } from 'expo-router'
import { useCallback, useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { FormScroll } from '@/components/forms'
import { AppText, Banner, Page } from '@/components/ui'
import { findTag, isOnRound, type TagMiss } from '@/domain/tags/findTag'
import { goToQuickLog } from '@/hooks/useQuickLogScreen'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import type { QuickLog } from '@/stores/quickLog/quickLogStore'
import { jumpToHive } from '@/stores/quickLog/roundActions'
import { CameraNote } from './CameraNote'
import { CodeForm } from './CodeForm'
import { RoundNote } from './RoundNote'
import { TagCamera } from './TagCamera'

/** Goes to the tag's hive, or says why it cannot. */
function openTag(quickLog: QuickLog, text: string): TagMiss | null {
  const hive = findTag(hiveIndexOf(quickLog.logbook.state.getState()), text)
  if (typeof hive === 'string') return hive
  Keyboard.dismiss()
  if (isOnRound(quickLog.state.getState().rounds, hive, Date.now())) {
    jumpToHive(quickLog, hive.data.apiaryId, hive.id)
    goToQuickLog({ apiaryId: hive.data.apiaryId })
  } else {
    router.navigate(`/hive/${hive.id}`)
  }
  return null
}

export function ScanPage(): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const [miss, setMiss] = useState<TagMiss | null>(null)
  useFocusEffect(useCallback(() => () => setMiss(null), []))

  function scan(text: string): boolean {
    const missed = openTag(quickLog, text)
    setMiss(missed)
    return !missed
  }

  return (
    <Page kind="tab" white title={t('tabs.scan')}>
      <FormScroll>
        <RoundNote />
        <TagCamera
          style={styles.camera}
          onCode={scan}
          renderTrouble={(trouble, retry) => <CameraNote trouble={trouble} onRetry={retry} />}
        />
        {miss ? (
          <Banner tone="bad" text={t(`scan.${miss}`)} />
        ) : (
          <AppText variant="caption">{t('scan.hint')}</AppText>
        )}
        <CodeForm onCode={code => openTag(quickLog, code)} />
      </FormScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ camera: { aspectRatio: 4 / 3 } })
