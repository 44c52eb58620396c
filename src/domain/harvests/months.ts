const formatters = new Map<string, Intl.DateTimeFormat>()

/** "June 2027" for "2027-06", in every zone. */
export function formatMonth(month: string, locale: string): string {
  const formatter =
    formatters.get(locale) ??
    new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' })
  formatters.set(locale, formatter)
  return formatter.format(Date.parse(`${month}-01`))
}
