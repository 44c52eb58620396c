import type { QueenAnswer } from '../records/inspection'
import type { Action, ActionKind } from '../records/work'

/** What was seen in this hive today. An absent finding was not said. */
export interface Findings {
  queen?: QueenAnswer
  eggsSeen?: boolean
  queenless?: boolean
  swarmCells?: boolean
  temperament?: number
  strength?: number
  framesBees?: number
  broodFrames?: number
  miteCount?: number
  sampleBees?: number
  checkNextVisit?: boolean
}

export type Work = Pick<Action, 'kind' | 'amount' | 'feed'>

export interface Heard {
  findings: Findings
  actions: Work[]
  jobs: ActionKind[]
}
