// The highest WMO weather code of each kind.
const SKIES = [
  [0, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'overcast'],
  [48, 'fog'],
  [57, 'drizzle'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'showers'],
  [86, 'snow'],
] as const

export type Sky = (typeof SKIES)[number][1] | 'thunder'

export function skyOf(code: number): Sky {
  return SKIES.find(([highest]) => code <= highest)?.[1] ?? 'thunder'
}
