import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode } from 'react'
import type { RefCallBack } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'
import { RevealContext } from './FormScroll'

interface RevealableProps {
  field: { ref: RefCallBack }
  children: ReactNode
}

/** A form focuses its first field in error. One that takes no focus is scrolled to instead. */
export function Revealable({ field: { ref }, children }: RevealableProps): ReactElement {
  const reveal = use(RevealContext)
  const view = useRef<View>(null)
  useImperativeHandle(ref, () => ({ focus: () => view.current && reveal?.(view.current) }))
  return (
    <View ref={view} collapsable={false} style={styles.parts}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ parts: { gap: space.sm } })
