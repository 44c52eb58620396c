import { getDocumentAsync } from 'expo-document-picker'

// expo-image-picker rejects the whole choice if the browser takes one file for no image.
export async function choosePhotos(): Promise<{ uri: string }[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false })
  return assets ?? []
}
