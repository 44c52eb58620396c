import { code as findCurrency } from 'currency-codes'
import { z } from 'zod'
import { saleSchema, type Sale } from '../records/harvests'
import { optionalNumber, problem, requiredNumber, typedDay } from '../typing/formFields'
import { currencyDigits } from './money'

const { shape } = saleSchema
// The most that the record holds in a currency with three decimals.
const amount = z.number().min(0).max(1e8)

// The list is of June 2024, and holds only the currencies then in use.
const UNLISTED_CURRENCIES = ['HRK', 'XCG']
const isCurrency = (code: string): boolean =>
  !!findCurrency(code) || UNLISTED_CURRENCIES.includes(code)

const common = z.object({
  at: typedDay,
  currency: z.string().trim().toUpperCase().refine(isCurrency, problem('currencyCode')),
  description: shape.description.unwrap().unwrap(),
  batchId: z.string(),
})

const ignored = <T>(value: T): z.ZodType<T, string> => z.string().transform(() => value)

const fields = z.discriminatedUnion('kind', [
  common.extend({
    kind: z.literal('sale'),
    qty: requiredNumber(shape.qty.min(1)),
    unitPrice: requiredNumber(amount),
    cost: optionalNumber(amount),
    customer: shape.customer.unwrap().unwrap(),
  }),
  common.extend({
    kind: z.literal('cost'),
    qty: ignored(0),
    unitPrice: ignored(0),
    cost: requiredNumber(amount),
    customer: ignored(''),
  }),
])

export type SaleTyped = Omit<Extract<z.input<typeof fields>, { kind: 'sale' }>, 'kind'> & {
  kind: 'sale' | 'cost'
}

/** Elsewhere "1.000" is a thousand, but where money has three decimals it may as well be one. */
const withClearAmounts = z.custom<SaleTyped>().superRefine((typed, context) => {
  if (currencyDigits(common.shape.currency.safeParse(typed.currency).data ?? '') !== 3) return
  for (const name of typed.kind === 'sale'
    ? (['unitPrice', 'cost'] as const)
    : (['cost'] as const)) {
    const text = typed[name].trim()
    if (!/^[1-9]\d{0,2}[.,]000$/.test(text)) continue
    context.addIssue({
      code: 'custom',
      path: [name],
      params: { key: 'ambiguousNumber', typed: text },
    })
  }
})

export const saleFormSchema: z.ZodType<Sale, SaleTyped> = withClearAmounts
  .pipe(fields)
  .transform(({ kind: _kind, ...values }, context) => {
    const digits = currencyDigits(values.currency)
    function minorUnits(name: 'unitPrice' | 'cost'): number {
      const typed = values[name] ?? 0
      if (Number(typed.toFixed(digits)) !== typed) {
        context.addIssue({ code: 'custom', ...problem('tooManyDecimals', name) })
      }
      return Math.round(typed * 10 ** digits)
    }
    return {
      ...values,
      unitPrice: minorUnits('unitPrice'),
      cost: minorUnits('cost'),
      batchId: values.batchId || null,
      customer: values.customer || null,
      description: values.description || null,
    }
  })

function typedAmount(minorUnits: number, currency: string): string {
  const digits = currencyDigits(currency)
  // Three decimals would be read back as a doubt between thousands and decimals.
  return (minorUnits / 10 ** digits).toFixed(digits === 3 ? 4 : digits)
}

export function typedSale(sale: Sale | undefined, today: string, currency: string): SaleTyped {
  return {
    kind: sale?.qty === 0 ? 'cost' : 'sale',
    at: sale?.at ?? today,
    qty: sale?.qty ? String(sale.qty) : '',
    unitPrice: sale?.qty ? typedAmount(sale.unitPrice, sale.currency) : '',
    cost: sale && (sale.cost || !sale.qty) ? typedAmount(sale.cost, sale.currency) : '',
    currency: sale?.currency ?? currency,
    customer: sale?.customer ?? '',
    description: sale?.description ?? '',
    batchId: sale?.batchId ?? '',
  }
}
