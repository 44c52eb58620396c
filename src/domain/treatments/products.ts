const MOST_SUGGESTIONS = 4

// Dose and withdrawal differ by country, so they are never listed here: they come from the pack.
const PRODUCTS = [
  { name: 'Api-Bioxal', ingredient: 'oxalicAcid' },
  { name: 'Apiguard', ingredient: 'thymol' },
  { name: 'ApiLife Var', ingredient: 'thymol' },
  { name: 'Apistan', ingredient: 'tauFluvalinate' },
  { name: 'Apivar', ingredient: 'amitraz' },
  { name: 'Bayvarol', ingredient: 'flumethrin' },
  { name: 'Formic Pro', ingredient: 'formicAcid' },
  { name: 'HopGuard', ingredient: 'hopBetaAcids' },
  { name: 'MAQS', ingredient: 'formicAcid' },
  { name: 'Oxuvar', ingredient: 'oxalicAcid' },
  { name: 'PolyVar', ingredient: 'flumethrin' },
  { name: 'Thymovar', ingredient: 'thymol' },
  { name: 'VarroMed', ingredient: 'formicAndOxalicAcid' },
] as const

export type Product = (typeof PRODUCTS)[number]

const plain = (name: string): string => name.toLowerCase().replace(/[\s-]/g, '')

export const isSameProduct = (a: string, b: string): boolean => plain(a) === plain(b)

export function findProduct(typed: string): Product | undefined {
  return PRODUCTS.find(({ name }) => isSameProduct(name, typed))
}

export function suggestProducts(typed: string): Product[] {
  const start = plain(typed)
  if (!start || PRODUCTS.some(({ name }) => name === typed)) return []
  return PRODUCTS.filter(({ name }) => plain(name).startsWith(start)).slice(0, MOST_SUGGESTIONS)
}
