import { isJobKind } from '../records/work'
import type { Findings, Heard, Work } from './facts'
import type { Scoped } from './scope'

/** Answers that differ by more than `slack` leave that finding undefined. */
function agreed(said: (Findings | undefined)[], slack: number): Findings {
  const findings: Findings = Object.assign({}, ...said)
  for (const key of Object.keys(findings) as (keyof Findings)[]) {
    const last = findings[key]
    const others = said.map(one => one?.[key]).filter(one => one !== undefined && one !== last)
    if (!others.every(one => Math.abs(Number(one) - Number(last)) <= slack))
      findings[key] = undefined
  }
  return findings
}

/** Turns the mentions that stand into one answer for each question. */
export function resolve({ today, planned }: Scoped): Heard {
  const implied = today.map(mention => mention.implied)
  const outright = today.map(mention => mention.findings)
  const answers = Object.entries({ ...agreed(implied, 1), ...agreed(outright, 0) })
  const findings: Findings = Object.fromEntries(answers.filter(([, value]) => value !== undefined))
  if (findings.queen === 'yes' || findings.eggsSeen) delete findings.queenless
  if (findings.miteCount === undefined) delete findings.sampleBees

  const actions = new Map<Work['kind'], Work>()
  for (const { work } of today) {
    if (work) actions.set(work.kind, { ...actions.get(work.kind), ...work })
  }
  const jobs = new Set(planned.map(({ work }) => work?.kind).filter(isJobKind))
  return { findings, actions: [...actions.values()], jobs: [...jobs] }
}
