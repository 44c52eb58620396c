import { Image } from 'expo-image'
import { lazy, Suspense, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { AppText, RoundButton } from '@/components/ui'
import { colors, sizes, space } from '@/constants/theme'
import type { PhotoRecord } from '@/domain/attachments/photos'
import { usePhotoFile } from '@/hooks/usePhotoUri'
import { useTranslation } from '@/hooks/useTranslation'
import { logged } from '@/services/diagnostics/errorLog'
import type { ZoomablePhotoProps } from './ZoomablePhoto'

function StillPhoto({ uri, label, zoom }: ZoomablePhotoProps): ReactElement {
  const style = [StyleSheet.absoluteFill, { transform: [{ scale: zoom }] }]
  return <Image source={uri} accessibilityLabel={label} contentFit="contain" style={style} />
}

// A browser that lost its signal before it had stored the whole app still has the buttons.
const ZoomablePhoto = lazy(() =>
  import('./ZoomablePhoto').catch(logged('loading the photo viewer', { default: StillPhoto })),
)

const BUTTON_ZOOM = 3

interface PhotoStageProps {
  photo: PhotoRecord
  isUploaded: boolean
  onPrevious: (() => void) | undefined
  onNext: (() => void) | undefined
}

/** The photo file, with a button for each gesture. */
export function PhotoStage(props: PhotoStageProps): ReactElement {
  const { photo, isUploaded, onPrevious, onNext } = props
  const { t } = useTranslation()
  const { uri, isLoading } = usePhotoFile(photo.id, 'full', isUploaded)
  const [zoomed, setZoomed] = useState({ photoId: photo.id, by: 1 })
  const zoom = zoomed.photoId === photo.id ? zoomed.by : 1
  const setZoom = (by: number): void => setZoomed({ photoId: photo.id, by })
  const image: ZoomablePhotoProps | null = uri
    ? {
        uri,
        label: t('photoViewer.image'),
        shape: photo.data.width / photo.data.height,
        zoom,
        onZoom: setZoom,
        onSwipe: toNext => (toNext ? onNext : onPrevious)?.(),
      }
    : null

  return (
    <View style={styles.stage}>
      {image && (
        <Suspense fallback={<StillPhoto {...image} label="" />}>
          <ZoomablePhoto key={photo.id} {...image} />
        </Suspense>
      )}
      {!uri && isLoading && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.white} />
      )}
      {!uri && !isLoading && (
        <AppText color={colors.white} style={styles.absent}>
          {t(isUploaded ? 'photoViewer.notDownloaded' : 'photoViewer.notUploaded')}
        </AppText>
      )}
      <View style={styles.controls}>
        <View style={styles.slot}>
          {onPrevious && (
            <RoundButton icon="chevron-left" label={t('common.previous')} onPress={onPrevious} />
          )}
        </View>
        {uri && (
          <RoundButton
            icon={zoom > 1 ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(zoom > 1 ? 'photoViewer.zoomOut' : 'photoViewer.zoomIn')}
            onPress={() => setZoom(zoom > 1 ? 1 : BUTTON_ZOOM)}
          />
        )}
        <View style={styles.slot}>
          {onNext && <RoundButton icon="chevron-right" label={t('common.next')} onPress={onNext} />}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.slate },
  absent: { textAlign: 'center', padding: space.xl },
  controls: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  slot: { width: sizes.touch },
})
