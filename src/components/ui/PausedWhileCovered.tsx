// A phone keeps a covered screen laid out, and shows it during the slide, so nothing is paused.
export { Fragment as PausedWhileCovered } from 'react'
