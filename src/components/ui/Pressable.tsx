import type { ReactElement } from 'react'
import { Platform, Pressable as PlatformPressable, type PressableProps } from 'react-native'

/** A browser would light a button 50 ms late, as a quick tap ends. */
export const LIGHT_AT_ONCE = Platform.select({ web: { delayPressIn: 0 } })

export function Pressable(props: PressableProps): ReactElement {
  return <PlatformPressable {...LIGHT_AT_ONCE} {...props} />
}
