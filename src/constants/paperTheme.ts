import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper'
import { colors, fonts } from './theme'

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    primaryContainer: colors.primaryTint,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primaryDeep,
    background: colors.white,
    surface: colors.white,
    surfaceVariant: colors.fill,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: { ...DefaultTheme.colors.elevation, level3: colors.white },
  },
}
