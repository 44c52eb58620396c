import { launchImageLibraryAsync } from 'expo-image-picker'

const PICKED_AT_ONCE = 10

/** The system's picker needs no permission. Empty if the keeper cancels. */
export async function choosePhotos(): Promise<{ uri: string }[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    selectionLimit: PICKED_AT_ONCE,
  })
  return assets ?? []
}
