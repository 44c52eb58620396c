import type { DocumentPickerAsset } from 'expo-document-picker'

export async function bytesOf({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await (file as File).arrayBuffer())
}
