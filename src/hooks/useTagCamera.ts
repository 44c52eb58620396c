import { useEffect, useState } from 'react'
import { loadQrReader, type QrReader } from '@/services/device/qrReader'

export type CameraTrouble = 'denied' | 'unavailable'

type Opened = QrReader | CameraTrouble

interface TagCameraState {
  /** Null while the keeper is being asked. */
  camera: Opened | null
  fail: () => void
  retry: () => void
}

async function openCamera(): Promise<Opened> {
  const reader = await loadQrReader()
  const { granted } = await reader.Camera.requestCameraPermissionsAsync()
  return granted ? reader : 'denied'
}

/** Asks for the camera on mounting. */
export function useTagCamera(): TagCameraState {
  const [camera, setCamera] = useState<Opened | null>(null)
  useEffect(() => {
    if (!camera) openCamera().then(setCamera, () => setCamera('unavailable'))
  }, [camera])
  return { camera, fail: () => setCamera('unavailable'), retry: () => setCamera(null) }
}
