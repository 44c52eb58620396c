import { readFileSync } from 'node:fs'
import type { Heard } from '@/domain/speech/facts'
import { createReader, type Reader } from '@/domain/speech/reader'
import type { Language } from '@/locales/languages'
import { loadVocabulary } from '@/locales/speech'

/** One line of a file of labelled entries. docs/speech.md describes the format. */
interface LabelledEntry {
  lang: Language
  text: string
  facts: Record<string, unknown>
  either?: string[]
}

export interface Marked extends LabelledEntry {
  right: string[]
  missed: string[]
  wrong: string[]
}

export function readEntries(file: string): LabelledEntry[] {
  const lines = readFileSync(file, 'utf8').split('\n')
  return lines.filter(line => line.trim()).map(line => JSON.parse(line))
}

/** Each action and each job is a fact of its own. */
function flatten({
  did = [],
  next = [],
  ...findings
}: Record<string, unknown>): Map<string, unknown> {
  const listed = (name: string, kinds: unknown): [string, unknown][] =>
    (kinds as string[]).map(kind => [`${name}:${kind}`, true])
  const facts = [...Object.entries(findings), ...listed('did', did), ...listed('next', next)]
  return new Map(facts.filter(([, value]) => value !== undefined))
}

/** The size of a mite sample is a detail of the count, as the amount is of an action. */
function asLabels({ findings, actions, jobs }: Heard): Record<string, unknown> {
  const { eggsSeen, sampleBees: _detail, ...others } = findings
  return { ...others, eggs: eggsSeen, did: actions.map(({ kind }) => kind), next: jobs }
}

function mark(entry: LabelledEntry, heard: Heard): Marked {
  const [labels, read] = [flatten(entry.facts), flatten(asLabels(heard))]
  const isScored = (name: string): boolean =>
    ![name, name.replace(':', '.'), ...name.split(':')].some(one => entry.either?.includes(one))
  const agrees = (name: string): boolean => {
    const [label, value] = [labels.get(name), read.get(name)]
    return Array.isArray(label)
      ? Number(value) >= label[0] && Number(value) <= label[1]
      : label === value
  }
  const list = (facts: Map<string, unknown>, agreeing: boolean): string[] =>
    [...facts]
      .filter(([name]) => isScored(name) && agrees(name) === agreeing)
      .map(([name, value]) => `${name}=${value}`)
  return {
    ...entry,
    right: list(labels, true),
    missed: list(labels, false),
    wrong: list(read, false),
  }
}

export async function markEntries(entries: LabelledEntry[]): Promise<Marked[]> {
  const readers = new Map<Language, Reader>()
  const marked: Marked[] = []
  for (const entry of entries) {
    const read = readers.get(entry.lang) ?? createReader(await loadVocabulary(entry.lang))
    readers.set(entry.lang, read)
    marked.push(mark(entry, read(entry.text)))
  }
  return marked
}

/** The same entry from a keyboard that writes no punctuation and no capitals. */
export function unpunctuated(entry: LabelledEntry): LabelledEntry {
  return { ...entry, text: entry.text.toLowerCase().replace(/[.,;:!?](?!\d)/g, '') }
}
