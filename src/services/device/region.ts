import { getLocales } from './preferredLocales'

const [{ currencyCode, regionCode }] = getLocales()

/** Blank in a browser, which does not tell it. */
export const deviceCurrency = currencyCode ?? ''

export const inUnitedStates = regionCode === 'US'
