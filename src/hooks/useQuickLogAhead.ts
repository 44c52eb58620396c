import { router, useIsFocused } from 'expo-router'
import { useState } from 'react'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { afterPaint } from '@/lib/afterPaint'
import type { QuickLog } from '@/stores/quickLog/quickLogStore'
import { useShieldStore } from '@/stores/shieldStore'
import { quickLogHref } from './useQuickLogScreen'

const LONGEST_PRESS_MS = 1000

const useIsExpected = create<boolean>(() => false)

let timer: ReturnType<typeof setTimeout> | undefined

/** Builds a hive's Quick Log out of sight while the finger is still down on its button. */
export function prepareQuickLog({ state }: QuickLog, hiveId: string): void {
  // A preloaded screen has not been tried on a phone's own stack.
  if (Platform.OS !== 'web') return
  function prepare(): void {
    // The tap has ended already.
    if (useShieldStore.getState().raised || state.getState().screen) return
    clearTimeout(timer)
    timer = setTimeout(() => useIsExpected.setState(false), LONGEST_PRESS_MS)
    useIsExpected.setState(true)
    router.prefetch(quickLogHref({ hiveId }))
  }
  afterPaint(prepare)
}

/** False for a Quick Log that was prepared for a tap which never came. */
export function useIsQuickLogWanted(): boolean {
  const isFocused = useIsFocused()
  const [wasOpened, setOpened] = useState(isFocused)
  if (isFocused && !wasOpened) setOpened(true)
  return useIsExpected(isExpected => isExpected || wasOpened)
}
