import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'
import { useFonts } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { ICON_FONT } from '@/constants/glyphs'

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  [ICON_FONT]: iconFont,
}

void preventAutoHideAsync()

/** A phone does not redraw text when its font arrives, so screens wait for this. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS)
  return loaded || error !== null
}

export const hideSplash = hide
