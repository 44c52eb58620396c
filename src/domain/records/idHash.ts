const LENGTH = 8

/** Stands for an id where thousands must fit in little space. Two ids share one once in 10¹². */
export function idHash(id: string): string {
  let hash = 0
  for (const character of id) hash = (hash * 131 + character.charCodeAt(0)) % 36 ** LENGTH
  return hash.toString(36).padStart(LENGTH, '0')
}
