import { Image } from 'expo-image'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, Pressable, Row } from '@/components/ui'
import { colors, radii } from '@/constants/theme'
import { analysisOf, photosOf, type PhotoRecord } from '@/domain/attachments/photos'
import type { AnyRecord } from '@/domain/records/record'
import { usePhotoFile } from '@/hooks/usePhotoUri'
import { useTranslation } from '@/hooks/useTranslation'

const THUMBNAIL_SIDE = 72

interface ThumbnailProps {
  photo: PhotoRecord
  label: string
  isUploaded: boolean
}

function Thumbnail({ photo, label, isUploaded }: ThumbnailProps): ReactElement {
  const { uri } = usePhotoFile(photo.id, 'thumbnail', isUploaded)
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => router.push(`/hive/${photo.data.hiveId}/photo/${photo.id}`)}
      style={({ pressed }) => [styles.thumbnail, pressed && styles.pressed]}
    >
      {uri ? (
        <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" color={colors.muted} />
      )}
    </Pressable>
  )
}

interface PhotoStripProps {
  /** The id of an inspection or an action. */
  ownerId: string
  history: readonly AnyRecord[]
}

export function PhotoStrip({ ownerId, history }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation()
  const photos = photosOf(ownerId, history)
  if (photos.length === 0) return null
  return (
    <Row>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          label={t('photoViewer.position', { position: index + 1, total: photos.length })}
          isUploaded={analysisOf(photo.id, history) !== undefined}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
})
