// Gestures need no root in a browser, so the library loads only with the photo viewer.
export { Fragment as GestureRoot } from 'react'
