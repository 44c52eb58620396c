/** iOS dictation leaves U+FFFC where its spinner stood. */
export function cleanNotes(typed: string): string {
  return typed.replaceAll('\uFFFC', '').trim()
}
