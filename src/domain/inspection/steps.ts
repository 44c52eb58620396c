import type { InspectionTyped } from './form'

/** The full inspection's steps in order, with the fields that each asks. */
export const STEP_FIELDS = {
  queen: ['queenStatus', 'swarmCells'],
  broodPattern: ['broodPattern', 'eggsSeen'],
  temperament: ['temperament'],
  bees: ['strength', 'framesBees'],
  broodFrames: ['broodFrames'],
  stores: ['storesKg'],
  mites: ['miteCount', 'sampleBees', 'miteDropPerDay'],
  disease: ['diseaseSigns'],
  notes: ['notes', 'checkNextVisit'],
  photos: ['photos', 'photoWork'],
  when: ['day', 'time'],
} satisfies Record<string, (keyof InspectionTyped)[]>

export type Step = keyof typeof STEP_FIELDS

export const STEPS = Object.keys(STEP_FIELDS) as Step[]

export function firstStepAsking(fields: readonly string[]): Step | undefined {
  return STEPS.find(step => STEP_FIELDS[step].some(field => fields.includes(field)))
}

// These hold something before the keeper has said anything.
const PREFILLED: readonly string[] = ['sampleBees', 'photoWork', 'day', 'time']

export function isAnswered(step: Step, typed: InspectionTyped): boolean {
  const said = { ...typed, photos: typed.photos[0], checkNextVisit: typed.checkNextVisit || null }
  return STEP_FIELDS[step].some(field => !PREFILLED.includes(field) && (said[field] ?? '') !== '')
}
