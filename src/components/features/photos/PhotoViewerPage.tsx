import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { MissingPage, DeleteButton, Page } from '@/components/ui'
import { space } from '@/constants/theme'
import { analysisOf, ownerIdOf, photosOf } from '@/domain/attachments/photos'
import { liveOfType } from '@/domain/records/record'
import { useSave } from '@/hooks/useSave'
import { useHiveHistory } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord } from '@/services/writes/recordWrites'
import { AnalysisPanel } from './AnalysisPanel'
import { PhotoStage } from './PhotoStage'

interface PhotoViewerPageProps {
  hiveId: string
  photoId: string
}

export function PhotoViewerPage({ hiveId, photoId }: PhotoViewerPageProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const history = useHiveHistory(hiveId)
  const parent = `/hive/${hiveId}` as const

  const photo = liveOfType(history.records, 'photo').find(({ id }) => id === photoId)
  if (!photo) return <MissingPage title={t('quickLog.photo')} partition={history} />

  const photos = photosOf(ownerIdOf(photo), history.records)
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
        <DeleteButton
          round
          label={t('photoViewer.delete')}
          title={t('photoViewer.delete')}
          text={t('photoViewer.deleteText')}
          onConfirm={remove}
        />
      }
    >
      <PhotoStage
        photo={photo}
        isUploaded={analysis !== undefined}
        onPrevious={showing(index - 1)}
        onNext={showing(index + 1)}
      />
      <ScrollView tabIndex={0} style={styles.findings} contentContainerStyle={styles.content}>
        <AnalysisPanel key={photoId} photoId={photoId} analysis={analysis} />
      </ScrollView>
    </Page>
  )
}

const styles = StyleSheet.create({
  findings: { flexGrow: 0, maxHeight: '35%' },
  content: { padding: space.lg, gap: space.sm },
})
