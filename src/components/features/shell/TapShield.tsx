import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShieldStore } from '@/stores/shieldStore'

export function TapShield(): ReactElement | null {
  const raised = useShieldStore(state => state.raised)
  // React Native drops a view that draws nothing unless it is told not to collapse it.
  return raised ? (
    <View testID="shield" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null
}
