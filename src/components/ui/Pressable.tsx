import type { ReactElement } from 'react'
import { Platform, Pressable as PlatformPressable, type PressableProps } from 'react-native'

/**
 * A browser would light a button 50 ms late, as a quick tap ends. It would also redraw it as the
 * finger lifts, and the tap's own work would wait for that frame.
 */
export const PRESS_TIMING = Platform.select({ web: { delayPressIn: 0, delayPressOut: 130 } })

export function Pressable(props: PressableProps): ReactElement {
  return <PlatformPressable {...PRESS_TIMING} {...props} />
}
