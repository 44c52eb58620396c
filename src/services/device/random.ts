import { getRandomValues } from 'expo-crypto'
import { v4 as uuid } from 'uuid'

export function randomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count))
}

// Not randomUUID: browsers withhold it from a page served over plain HTTP on a home network.
export function newId(): string {
  return uuid({ random: randomBytes(16) })
}
