import { getDocumentAsync } from 'expo-document-picker'
import { bytesOf } from './pickedBytes'

export interface PickedFile {
  name: string
  size: number
  read: () => Promise<Uint8Array>
}

/** Null if the keeper cancels. Any type is offered: phones label a CSV file in half a dozen ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0]
  return asset ? { name: asset.name, size: asset.size ?? 0, read: () => bytesOf(asset) } : null
}
