import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { API_URL } from '@/constants/config'

// By default NetInfo polls a Google address. We need only its events: a sync is its own probe.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false })

/** Calls back when a sync may newly succeed: the signal is back, or the app is. */
export function onWakeUp(callback: () => void): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) callback()
  })
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') callback()
  })
  return () => {
    stopNetwork()
    appState.remove()
  }
}
