import { useIsFocused } from 'expo-router'
import type { CSSProperties, ReactElement, ReactNode } from 'react'

/** Otherwise the screen behind loses its layout, and its list is measured and drawn twice more. */
export const COVERING = { presentation: 'transparentModal' }

const SHOWN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
}
const COVERED: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' }

/** Keeps a covered screen from sight and from the keyboard, without dropping its layout. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  return <div style={useIsFocused() ? SHOWN : COVERED}>{children}</div>
}
