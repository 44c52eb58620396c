import type { Steps } from '../lists/steps'

export function* joinedBytes(parts: readonly Uint8Array[]): Steps<Uint8Array<ArrayBuffer>> {
  const whole = new Uint8Array(parts.reduce((size, { length }) => size + length, 0))
  let filled = 0
  for (const part of parts) {
    whole.set(part, filled)
    filled += part.length
    yield filled / whole.length
  }
  return whole
}
