import { Camera, CameraView } from 'expo-camera'

export interface QrReader {
  Camera: typeof Camera
  CameraView: typeof CameraView
}

export async function loadQrReader(): Promise<QrReader> {
  return { Camera, CameraView }
}
