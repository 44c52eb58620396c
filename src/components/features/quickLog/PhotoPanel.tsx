import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GloveButton, GloveRow } from '@/components/glove'
import { usePhotoUri } from '@/hooks/usePhotoUri'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { addPhoto, removePhoto } from '@/stores/quickLog/draftActions'
import type { PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'

export function PhotoPanel({ hive, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const { quickLog } = useSession()
  const uri = usePhotoUri(useQuickLog(({ drafts }) => drafts[hive.id]?.photo?.id))
  function remove(): void {
    void removePhoto(quickLog, hive.id)
    show('answers')
  }
  return (
    <>
      <PanelTitle>{hive.data.name}</PanelTitle>
      <Image source={uri} alt={t('quickLog.photo')} contentFit="contain" style={styles.image} />
      <GloveRow>
        <GloveButton icon="delete-outline" label={t('common.remove')} onPress={remove} />
        <GloveButton
          icon="camera-retake"
          label={t('quickLog.retake')}
          onPress={() => addPhoto(quickLog, hive.id)}
        />
        <GloveButton filled share={1.5} label={t('common.done')} onPress={() => show('answers')} />
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({ image: { flex: 1 } })
