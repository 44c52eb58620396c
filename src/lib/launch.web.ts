/** The build declares the fonts in the page, and the browser swaps each in when it arrives. */
export const useFontsReady = (): boolean => true

export const hideSplash = (): void => document.getElementById('splash')?.remove()
