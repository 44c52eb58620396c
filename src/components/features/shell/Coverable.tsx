export { Fragment as Coverable } from 'react'

/** Options for a screen that leaves the one behind it laid out, as a phone's all do. */
export const COVERING = {}
