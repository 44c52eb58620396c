import fc from 'fast-check'
import { z } from 'zod'

const DAYS = ['2025-04-01', '2025-05-01', '2025-06-01', '2025-07-01']
const TEXTS = ['', 'a', 'b', 'GBP', 'EUR', '2025-001', '2025-002', 'x'.repeat(20), 'y'.repeat(20)]

function valuesOf(node) {
  if (node.anyOf) return fc.oneof(...node.anyOf.map(valuesOf))
  if (Array.isArray(node.type))
    return fc.oneof(...node.type.map(type => valuesOf({ ...node, type })))
  if (node.enum) return fc.constantFrom(...node.enum)
  if (node.format === 'date') return fc.constantFrom(...DAYS)
  if (node.format === 'date-time') return fc.constantFrom(...DAYS.map(day => `${day}T10:00:00Z`))
  switch (node.type) {
    case 'null':
      return fc.constant(null)
    case 'boolean':
      return fc.boolean()
    case 'string': {
      const { minLength = 0, maxLength = Infinity, pattern = '' } = node
      const fits = text =>
        text.length >= minLength && text.length <= maxLength && text.match(pattern)
      return fc.constantFrom(...TEXTS.filter(fits))
    }
    case 'array':
      return fc.array(valuesOf(node.items), { maxLength: 2 })
    case 'object': {
      const fields = Object.entries(node.properties).map(([name, it]) => [name, valuesOf(it)])
      const requiredKeys = node.required ?? []
      return fc.record(Object.fromEntries(fields), { requiredKeys, noNullPrototype: true })
    }
    default: {
      const min = Math.ceil(Math.max(node.minimum ?? 1, -100))
      return fc.integer({ min, max: Math.min(node.maximum ?? Infinity, min + 200) })
    }
  }
}

/** Valid data for a record's schema, so that a new type or field is covered as it is added. */
export const dataFor = schema =>
  valuesOf(z.toJSONSchema(schema)).filter(data => schema.safeParse(data).success)
