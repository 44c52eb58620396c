import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { Marker, type LatLng } from 'react-native-maps'
import { radii } from '@/constants/theme'
import type { Position } from '@/domain/apiaries/apiaryForm'
import { useTranslation } from '@/hooks/useTranslation'

// About a kilometre across.
const CLOSE = { latitudeDelta: 0.01, longitudeDelta: 0.01 }

export interface PinMapProps {
  position: Position | null
  onChange: (position: Position) => void
}

export function PinMap({ position, onChange }: PinMapProps): ReactElement {
  const { t } = useTranslation()
  const map = useRef<MapView>(null)
  const latitude = position?.lat
  const longitude = position?.lon
  const pin = position && { latitude: position.lat, longitude: position.lon }

  // Follows coordinates that were typed or found, which may lie off the map's edge.
  useEffect(() => {
    if (latitude === undefined || longitude === undefined) return
    map.current?.animateCamera({ center: { latitude, longitude } })
  }, [latitude, longitude])

  function drop({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onChange({ lat: coordinate.latitude, lon: coordinate.longitude })
  }

  return (
    <MapView
      ref={map}
      aria-label={t('apiaryDetail.mapHelp')}
      mapType="hybrid"
      toolbarEnabled={false}
      initialRegion={pin ? { ...pin, ...CLOSE } : undefined}
      onPress={drop}
      style={styles.map}
    >
      {pin && <Marker coordinate={pin} draggable onDragEnd={drop} />}
    </MapView>
  )
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radii.card, overflow: 'hidden' },
})
