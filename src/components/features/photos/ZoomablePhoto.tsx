import { Image } from 'expo-image'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MOST_ZOOM = 8
const DOUBLE_TAP_ZOOM = 3
const SWIPE_DISTANCE = 60

export interface ZoomablePhotoProps {
  uri: string
  label: string
  /** Width over height. */
  shape: number
  zoom: number
  onZoom: (zoom: number) => void
  onSwipe: (toNext: boolean) => void
}

/** A default export, for `lazy`. */
export default function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { uri, label, shape, zoom, onZoom, onSwipe } = props
  const frame = useSharedValue({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  const offset = useSharedValue({ x: 0, y: 0 })
  const swipe = useSharedValue(0)
  const hasPinched = useSharedValue(false)

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom])

  /** Keeps the photo file's edges from coming inside the frame. */
  const bounded = (x: number, y: number): { x: number; y: number } => {
    'worklet'
    const { width, height } = frame.get()
    const shownWidth = Math.min(width, height * shape) * scale.get()
    const roomX = Math.max(0, shownWidth - width) / 2
    const roomY = Math.max(0, shownWidth / shape - height) / 2
    return { x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) }
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const before = scale.get()
      const after = clamp(before * scaleChange, 1, MOST_ZOOM)
      // The spot between the fingers stays under them.
      const x = focalX - frame.get().width / 2
      const y = focalY - frame.get().height / 2
      const from = offset.get()
      hasPinched.set(true)
      scale.set(after)
      offset.set(bounded(x + ((from.x - x) * after) / before, y + ((from.y - y) * after) / before))
    })
    .onEnd(() => scheduleOnRN(onZoom, scale.get()))

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      hasPinched.set(false)
      offset.set(bounded(offset.get().x, offset.get().y))
    })
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offset.set(bounded(offset.get().x + changeX, offset.get().y + changeY))
      else if (!hasPinched.get()) swipe.set(swipe.get() + changeX)
    })
    .onEnd(() => {
      const isSwipe = !hasPinched.get() && Math.abs(swipe.get()) > SWIPE_DISTANCE
      if (isSwipe) scheduleOnRN(onSwipe, swipe.get() < 0)
      swipe.set(withTiming(0))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const zoomsIn = scale.get() === 1
      const { width, height } = frame.get()
      const away = 1 - DOUBLE_TAP_ZOOM
      if (zoomsIn) offset.set({ x: (x - width / 2) * away, y: (y - height / 2) * away })
      scheduleOnRN(onZoom, zoomsIn ? DOUBLE_TAP_ZOOM : 1)
    })

  const moved = useAnimatedStyle(() => {
    const { x, y } = bounded(offset.get().x, offset.get().y)
    return {
      transform: [{ translateX: x + swipe.get() }, { translateY: y }, { scale: scale.get() }],
    }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent }) => {
          frame.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
        }}
      >
        <Animated.View style={[styles.fill, styles.untouchable, moved]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            // Scaled down to the screen, it would have no detail left to zoom in on.
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would start dragging the image itself.
  untouchable: { pointerEvents: 'none' },
})
