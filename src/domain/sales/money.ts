import type { Sale } from '../records/harvests'

// ISO 4217's exceptions. Not from Intl: stored amounts must mean the same on every device.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ')
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ')

/** How many decimals a currency has: one unit is 10 to this power in minor units. */
export function currencyDigits(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0
  return THREE_DECIMALS.includes(currency) ? 3 : 2
}

export interface Totals {
  revenue: number
  cost: number
  profit: number
}

/** In minor units. `cost` is for the whole row, not for each jar. */
export function saleTotals({
  qty,
  unitPrice,
  cost,
}: Pick<Sale, 'qty' | 'unitPrice' | 'cost'>): Totals {
  const revenue = qty * unitPrice
  return { revenue, cost, profit: revenue - cost }
}
