import { useIsFocused } from 'expo-router'
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radii } from '@/constants/theme'
import { useTagCamera, type CameraTrouble } from '@/hooks/useTagCamera'
import { haptics } from '@/services/device/haptics'

interface TagCameraProps {
  /** Says whether it took the code. Once it has, nothing more is read until the screen returns. */
  onCode: (text: string) => boolean
  renderTrouble: (trouble: CameraTrouble, retry: () => void) => ReactElement
  style: StyleProp<ViewStyle>
}

// A rejected tag is looked up again after this long, since a sync may have brought its hive.
const REREAD_MS = 3000
const QR_ONLY = { barcodeTypes: ['qr' as const] }

function LiveCamera({ onCode, renderTrouble, style }: TagCameraProps): ReactElement {
  const { camera, fail, retry } = useTagCamera()
  // A tag in view is reported many times a second.
  const taken = useRef(false)
  const last = useRef({ data: '', at: 0 })

  function read({ data }: { data: string }): void {
    const repeated = last.current.data === data && Date.now() - last.current.at < REREAD_MS
    if (taken.current || repeated) return
    last.current = { data, at: Date.now() }
    taken.current = onCode(data)
    if (taken.current) haptics.success()
    else haptics.failure()
  }

  if (typeof camera === 'string') return renderTrouble(camera, retry)
  return (
    <View testID="tag-camera" style={[styles.window, style]}>
      {camera && (
        <camera.CameraView
          style={styles.image}
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={fail}
        />
      )}
    </View>
  )
}

/** The camera runs only while its screen is in focus. */
export function TagCamera(props: TagCameraProps): ReactElement {
  return useIsFocused() ? <LiveCamera {...props} /> : <View style={props.style} />
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.slate },
  image: { flex: 1 },
})
