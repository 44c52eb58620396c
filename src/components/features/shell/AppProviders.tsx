import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { GestureRoot } from '@/lib/gestureRoot'
import { KeyboardProvider } from '@/lib/keyboard'
import { ThemeProvider } from 'react-native-paper'
import { paperTheme } from '@/constants/paperTheme'
import { queryClient } from '@/lib/queryClient'
import { ErrorBoundary } from './ErrorBoundary'
import { TapShield } from './TapShield'

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <ErrorBoundary>{children}</ErrorBoundary>
            <TapShield />
          </ThemeProvider>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureRoot>
  )
}
