export const DISEASE_SIGNS = [
  'foulbrood',
  'chalkbrood',
  'sacbrood',
  'deformedWings',
  'dysentery',
  'other',
] as const

/** Signs were seen but not named, as in a Quick Log. */
export const UNNAMED_SIGN = 'unspecified'

/** Leaves out the unnamed sign, and those that only a newer app has words for. */
export function namedSigns(signs: readonly string[]): (typeof DISEASE_SIGNS)[number][] {
  return DISEASE_SIGNS.filter(sign => signs.includes(sign))
}

export function withSignToggled(signs: readonly string[], sign: string): string[] {
  const others = signs.filter(other => other !== sign && other !== UNNAMED_SIGN)
  if (!signs.includes(sign)) return [...others, sign]
  return others.length > 0 ? others : [UNNAMED_SIGN]
}

export function mayBeNotifiable(signs: readonly string[] | null | undefined): boolean {
  return !!signs?.includes('foulbrood')
}
