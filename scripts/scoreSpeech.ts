import { parseArgs } from 'node:util'
import { markEntries, readEntries, unpunctuated, type Marked } from '@test/support/speechScore'

const USAGE = 'Usage: npx tsx scripts/scoreSpeech.ts [--list] [--unpunctuated] FILE.jsonl…'

function summary(name: string, marked: Marked[]): string {
  const count = (key: 'right' | 'missed' | 'wrong'): number =>
    marked.flatMap(one => one[key]).length
  const [right, missed, wrong] = [count('right'), count('missed'), count('wrong')]
  const share = (part: number, whole: number): string =>
    `${part} of ${whole} (${((100 * part) / (whole || 1)).toFixed(1)}%)`
  return `${name}: ${marked.length} entries, read ${share(right, right + missed)}, wrong ${share(wrong, right + wrong)}`
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { list: { type: 'boolean' }, unpunctuated: { type: 'boolean' } },
  })
  if (files.length === 0) throw new Error(USAGE)
  const entries = files.flatMap(readEntries)
  const marked = await markEntries(values.unpunctuated ? entries.map(unpunctuated) : entries)
  for (const { text, missed, wrong } of values.list ? marked : []) {
    const faults = [...wrong.map(fact => `WRONG ${fact}`), ...missed.map(fact => `missed ${fact}`)]
    if (faults.length > 0) console.log(`${text}\n    ${faults.join(', ')}`)
  }
  for (const language of new Set(marked.map(({ lang }) => lang))) {
    console.log(
      summary(
        language,
        marked.filter(({ lang }) => lang === language),
      ),
    )
  }
  console.log(summary('all', marked))
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
