import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { keepAppOffline } from '@/services/device/offlineCopy'
import { useLanguage } from './useLanguage'
import { resumeSession, useSessionStore } from '@/stores/sessionStore'
import { followClock } from '@/stores/clockStore'
import { logUncaughtErrors } from '@/services/diagnostics/uncaughtErrors'

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
}

void SplashScreen.preventAutoHideAsync()

/** Opens the stored session and the fonts, with no network. True once screens can show. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const opened = useSessionStore(({ status }) => status !== 'starting')
  const translated = useLanguage()
  const ready = opened && translated && (fontsLoaded || fontError !== null)

  useEffect(() => logUncaughtErrors(), [])
  useEffect(() => {
    // The router mounts the root again around its "not found" screen.
    if (useSessionStore.getState().status === 'starting') void resumeSession()
    keepAppOffline()
    return followClock()
  }, [])
  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])
  return ready
}
