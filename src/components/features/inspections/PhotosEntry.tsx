import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { formPart, type FormWith } from '@/components/forms/formPart'
import { GloveButton, GloveRow } from '@/components/glove'
import { FieldMessage, RoundButton, Row } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import type { PhotosTyped } from '@/domain/inspection/visitFields'
import { usePhotoFile } from '@/hooks/usePhotoUri'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { choosePhotos, takePhoto } from '@/services/device/camera'
import { attachPhotos } from './attachPhotos'

interface ThumbnailProps {
  id: string
  number: number
  onRemove: () => void
}

function Thumbnail({ id, number, onRemove }: ThumbnailProps): ReactElement {
  const { t } = useTranslation()
  // A photo file that is not on this device came from another, so the server is asked for it.
  const { uri } = usePhotoFile(id, 'thumbnail', true)
  return (
    <View>
      <Image source={uri} alt={t('inspection.photo', { number })} style={styles.image} />
      <View style={styles.remove}>
        <RoundButton
          icon="close"
          label={t('inspection.removePhoto', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  )
}

export function PhotosEntry({ form }: { form: FormWith<PhotosTyped> }): ReactElement {
  const { t } = useTranslation()
  const { photos: files } = useSession()
  const { control } = formPart(form)
  const { field } = useController({ control, name: 'photos' })
  const work = useController({ control, name: 'photoWork' })
  const keeping = work.field.value === 'keeping'
  const lost = work.field.value === 'lost'
  return (
    <>
      <GloveRow>
        <GloveButton
          icon="camera"
          label={t(lost ? 'quickLog.retake' : 'inspection.takePhoto')}
          disabled={keeping}
          onPress={() => attachPhotos(form, files, takePhoto)}
        />
        <GloveButton
          icon="image-multiple"
          label={t('inspection.choosePhotos')}
          disabled={keeping}
          onPress={() => attachPhotos(form, files, choosePhotos)}
        />
      </GloveRow>
      <FieldMessage
        error={lost ? t('quickLog.failure.photo') : work.fieldState.error?.message}
        help={keeping ? t('invalid.photoPending') : undefined}
      />
      <Row>
        {field.value.map(({ id }, index) => (
          <Thumbnail
            key={id}
            id={id}
            number={index + 1}
            onRemove={() => field.onChange(field.value.filter(photo => photo.id !== id))}
          />
        ))}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  image: { width: 104, height: 104, borderRadius: radii.card, backgroundColor: colors.border },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
})
