import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ConfirmSheet, MissingPage, Page, RoundButton, ShelfStatus } from '@/components/ui'
import { space } from '@/constants/theme'
import { analysisOf, photosOf } from '@/domain/attachments/photos'
import { allOfType } from '@/domain/records/record'
import { useSave } from '@/hooks/useSave'
import { useHiveHistory } from '@/hooks/useShelf'
import { goBack } from '@/lib/navigation'
import { deletedRecord } from '@/services/storage/recordWrites'
import { AnalysisPanel } from './AnalysisPanel'
import { PictureStage } from './PictureStage'

interface PhotoViewerPageProps {
  hiveId: string
  photoId: string
}

export function PhotoViewerPage({ hiveId, photoId }: PhotoViewerPageProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const history = useHiveHistory(hiveId)
  const [deleting, setDeleting] = useState(false)
  const parent = `/hive/${hiveId}` as const

  if (history.status !== 'ready') {
    return (
      <Page title={t('quickLog.photo')} parent={parent} white>
        <ShelfStatus shelf={history}>
          <View />
        </ShelfStatus>
      </Page>
    )
  }
  const photo = allOfType(history.records, 'photo').find(({ id }) => id === photoId)
  // While the sheet is open, the photo may be one that it has just deleted.
  if (!photo || (photo.deletedAt && !deleting)) return <MissingPage />

  const photos = photosOf(photo.data.inspectionId, history.records)
  const index = photos.findIndex(({ id }) => id === photoId)
  const analysis = analysisOf(photoId, history.records)
  const showing = (at: number): (() => void) | undefined => {
    const other = photos[at]
    return other && (() => router.setParams({ photoId: other.id }))
  }
  const remove = async (): Promise<void> => {
    await save([deletedRecord(photo)])
    goBack(parent)
  }

  return (
    <Page
      title={t('photoViewer.position', { position: index + 1, total: photos.length })}
      parent={parent}
      white
      action={
        <RoundButton
          icon="delete-outline"
          label={t('photoViewer.delete')}
          onPress={() => setDeleting(true)}
        />
      }
    >
      <PictureStage
        photo={photo}
        isUploaded={analysis !== undefined}
        onPrevious={showing(index - 1)}
        onNext={showing(index + 1)}
      />
      <ScrollView tabIndex={0} style={styles.findings} contentContainerStyle={styles.content}>
        <AnalysisPanel key={photoId} photoId={photoId} analysis={analysis} />
      </ScrollView>
      {deleting && (
        <ConfirmSheet
          title={t('photoViewer.delete')}
          text={t('photoViewer.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  findings: { flexGrow: 0, maxHeight: '35%' },
  content: { padding: space.lg, gap: space.sm },
})
