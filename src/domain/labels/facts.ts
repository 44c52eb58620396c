import type { Label } from '../records/harvests'
import type { Settings } from '../records/settings'

/** What a label says where the keeper has not worded it. */
export interface LabelFacts {
  productName: string
  producerName: string
  producerAddress: string
}

interface HoneyWords {
  honey: string
  honeyOfType: (type: string) => string
}

/** "Waldhonig" and "çam balı" say honey. "Honeydew" and "miellat" do not. */
export function saysHoney(honeyType: string, honey: string): boolean {
  const stem = honey.toLowerCase()
  const words = honeyType.toLowerCase().split(/[\s,.()/-]+/)
  return words.some(word => word.endsWith(stem) || word.slice(0, -1) === stem)
}

/** `honeyType` is blank for a blend. */
export function productNameOf(honeyType: string, words: HoneyWords): string {
  if (!honeyType) return words.honey
  return saysHoney(honeyType, words.honey) ? honeyType : words.honeyOfType(honeyType)
}

export function keeperFacts(settings: Settings): Omit<LabelFacts, 'productName'> {
  return {
    producerName: settings.keeperName ?? '',
    producerAddress: settings.keeperAddress?.replace(/,?\s*\n\s*/g, ', ') ?? '',
  }
}

/** A field that says no more than its fact is stored as null, and so follows later corrections. */
export function withoutFacts(label: Label, facts: Partial<LabelFacts>): Label {
  const worded = (field: keyof LabelFacts): string | null =>
    label[field] === facts[field] ? null : label[field]
  return {
    ...label,
    productName: worded('productName'),
    producerName: worded('producerName'),
    producerAddress: worded('producerAddress'),
  }
}

/** The first release copied the honey's name into a label, and left its type on the batch. */
export function withoutCopiedName(
  label: Label,
  typeOnBatch: string | null | undefined,
  words: HoneyWords,
): Label {
  if (label.published || typeof typeOnBatch !== 'string') return label
  return withoutFacts(label, { productName: productNameOf(typeOnBatch, words) })
}
