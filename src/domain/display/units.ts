import type { Units } from '../records/settings'

export type Quantity = 'weight' | 'volume' | 'temperature' | 'speed'

// Everything is stored in metric: imperial = metric × factor + offset.
const SCALES = {
  weight: { metric: 'kg', imperial: 'lb', factor: 1 / 0.45359237, offset: 0 },
  volume: { metric: 'L', imperial: 'US qt', factor: 1 / 0.946352946, offset: 0 },
  temperature: { metric: '°C', imperial: '°F', factor: 1.8, offset: 32 },
  speed: { metric: 'km/h', imperial: 'mph', factor: 1 / 1.609344, offset: 0 },
}

export function unitSymbol(quantity: Quantity, units: Units): string {
  return SCALES[quantity][units]
}

export function fromMetric(quantity: Quantity, value: number, units: Units): number {
  const { factor, offset } = SCALES[quantity]
  return units === 'metric' ? value : value * factor + offset
}

export function toMetric(quantity: Quantity, value: number, units: Units): number {
  const { factor, offset } = SCALES[quantity]
  return units === 'metric' ? value : (value - offset) / factor
}
