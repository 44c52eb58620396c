import { Asset } from 'expo-asset'
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm'
import type { QrReader } from './qrReader'

// Left alone, the reader that expo-camera uses would fetch its WebAssembly from a CDN.
const overrides = { locateFile: (): string => Asset.fromModule(readerWasm).uri }

export async function loadQrReader(): Promise<QrReader> {
  const [{ Camera, CameraView }, { prepareZXingModule }] = await Promise.all([
    import('expo-camera'),
    import('barcode-detector'),
  ])
  prepareZXingModule({ overrides })
  return { Camera, CameraView }
}
