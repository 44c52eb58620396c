import type { Label } from '../records/harvests'

/** What the buyers' page takes from a label. A null name follows the keeper's. */
type PublicFields = NonNullable<Label['published']>

const NOTHING: PublicFields = { producerName: '', region: '', country: '' }

export function publicFieldsOf({ producerName, region, country }: PublicFields): PublicFields {
  return { producerName, region, country }
}

/** The first release published a label as it saved it. */
export function shownToBuyers(label: Label | undefined): PublicFields {
  return label ? (label.published ?? publicFieldsOf(label)) : NOTHING
}

/** The name, region and country as a buyer reads them. */
export function publicWords(fields: PublicFields, keeperName: string): string[] {
  return [fields.producerName ?? keeperName, fields.region, fields.country]
}

export function awaitsPublishing(label: Label, keeperName: string): boolean {
  const shown = publicWords(shownToBuyers(label), keeperName)
  return publicWords(label, keeperName).some((word, index) => word !== shown[index])
}
