import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While a handler is given, Android's back button calls it and does not leave the screen. */
export function useHardwareBack(handler: (() => void) | undefined): void {
  useEffect(() => {
    if (!handler || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler()
      return true
    })
    return () => subscription.remove()
  }, [handler])
}
