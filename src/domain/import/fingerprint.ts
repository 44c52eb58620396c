/** A short name for a text, the same on every device: two 32-bit FNV-style hashes. */
export function fingerprint(text: string): string {
  let [first, second] = [0x811c9dc5, text.length]
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index)
    first = Math.imul(first ^ code, 0x01000193)
    second = Math.imul(second ^ code, 0x5bd1e995) ^ (second >>> 15)
  }
  return (first >>> 0).toString(36) + (second >>> 0).toString(36)
}

/**
 * The id of what `text` describes. It is the same at every import, so that nothing is added twice.
 * Once that record is deleted the next id is taken, so that nothing of it comes back unasked.
 */
export function importedId(text: string, isDeleted: (id: string) => boolean): string {
  const stem = `import.${fingerprint(text)}`
  let id = stem
  for (let number = 2; isDeleted(id); number++) id = `${stem}.${number}`
  return id
}
