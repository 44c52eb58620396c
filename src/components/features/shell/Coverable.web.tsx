import { useState, type CSSProperties, type ReactElement, type ReactNode } from 'react'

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

/** Measuring lays out a screen that is built ahead of its tap, which the browser would put off. */
function layOut(frame: HTMLElement | null): void {
  frame?.firstElementChild?.getBoundingClientRect()
}

/** Keeps a covered screen from sight and from the keyboard, without dropping its layout. */
export function Coverable(props: { isCovered: boolean; children: ReactNode }): ReactElement {
  const [isBuiltAhead] = useState(props.isCovered)
  return (
    <div ref={isBuiltAhead ? layOut : undefined} style={props.isCovered ? COVERED : SHOWN}>
      {props.children}
    </div>
  )
}
