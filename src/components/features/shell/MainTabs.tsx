import { Tabs } from 'expo-router'
import { useEffect, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, type IconName } from '@/components/ui'
import { colors, fonts } from '@/constants/theme'
import { useTranslation } from '@/hooks/useTranslation'
import { afterPaint } from '@/lib/afterPaint'
import { haptics } from '@/services/device/haptics'
import { loadQrReader } from '@/services/device/qrReader'
import { logged } from '@/services/diagnostics/errorLog'
import { loadLateScreens } from './lateScreens'
import { ScreenFrame } from './ScreenFrame'

const BAR_HEIGHT = 60
const PRELOAD_MS = 1000

function tab(title: string, icon: IconName): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
  }
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  useEffect(() => afterPaint(loadLateScreens), [])
  useEffect(() => {
    // Scan then only has to ask for the camera. If this fails, Scan tries again and says so.
    const timer = setTimeout(
      () => loadQrReader().catch(logged('loading the QR reader')),
      PRELOAD_MS,
    )
    return () => clearTimeout(timer)
  }, [])
  return (
    <Tabs
      screenListeners={{ tabPress: haptics.tap }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      <Tabs.Screen name="index" options={tab(t('tabs.apiaries'), 'beehive-outline')} />
      <Tabs.Screen name="scan" options={tab(t('tabs.scan'), 'qrcode-scan')} />
      {/* Not "health", which is the server's own route. */}
      <Tabs.Screen name="health-board" options={tab(t('tabs.health'), 'heart-pulse')} />
      <Tabs.Screen name="more" options={tab(t('tabs.more'), 'dots-horizontal')} />
    </Tabs>
  )
}

const styles = StyleSheet.create({
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 15,
    // Greek needs the tab's padding too.
    marginHorizontal: -4,
    maxWidth: '110%',
  },
  bar: {
    backgroundColor: colors.white,
    borderTopWidth: 0,
    elevation: 0,
    boxShadow: '0 -3px 8px rgba(0, 0, 0, 0.04)',
  },
})
