import * as Location from 'expo-location'
import { logged } from '../diagnostics/errorLog'

// Under trees a fix may never come, and the form must not wait for ever.
const FIX_DEADLINE_MS = 20_000

export type Fix = { lat: number; lon: number } | 'denied' | 'unavailable'

async function askDevice(): Promise<Fix> {
  const { granted } = await Location.requestForegroundPermissionsAsync()
  if (!granted) return 'denied'
  const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
  const deadline = new Promise<null>(resolve => setTimeout(resolve, FIX_DEADLINE_MS, null))
  const position = await Promise.race([fix, deadline])
  return position
    ? { lat: position.coords.latitude, lon: position.coords.longitude }
    : 'unavailable'
}

export function findCurrentLocation(): Promise<Fix> {
  return askDevice().catch(logged('finding the location', 'unavailable'))
}
