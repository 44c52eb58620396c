import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { build } from 'esbuild'
import fc from 'fast-check'
import { BREAKAGES } from './breakages'

// `npm run test:faults` plays 2,000 histories. With `-- --broken` it breaks each sync rule in turn,
// and fails unless the histories catch it. `--seed` and `--runs` repeat or lengthen either.
const { values: options } = parseArgs({
  options: {
    broken: { type: 'boolean', default: false },
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '2000' },
  },
})
const parameters = { seed: Number(options.seed), numRuns: Number(options.runs) }

const breaking = ({ file, from, to }) => ({
  name: 'break-a-rule',
  setup({ onLoad }) {
    const source = readFileSync(file, 'utf8')
    if (!source.includes(from)) throw new Error(`${file} no longer holds: ${from}`)
    onLoad({ filter: /\.ts$/ }, loaded =>
      loaded.path === path.resolve(file)
        ? { contents: source.replace(from, to), loader: 'ts' }
        : undefined,
    )
  },
})

/** Bundled, so that a rule is broken in a copy, and expo-crypto gives way to Node's. */
async function load(name, plugins = []) {
  const outfile = path.resolve(`.cache/faults/${name}.cjs`)
  await build({
    entryPoints: ['test/faults/simulation.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
    alias: { 'expo-crypto': './test/support/crypto.ts' },
    plugins,
  })
  return (await import(outfile)).simulate
}

async function checkSound() {
  const simulate = await load('sound')
  const outcome = await simulate({ ...parameters, includeErrorInReport: true })
  console.log(
    fc.defaultReportMessage(outcome) ?? `${outcome.numRuns} histories held (seed ${outcome.seed}).`,
  )
  return !outcome.failed
}

async function checkBroken() {
  let caught = 0
  console.log('| Rule broken | Caught by history | How |\n|---|---|---|')
  for (const [index, breakage] of BREAKAGES.entries()) {
    const simulate = await load(`broken-${index}`, [breaking(breakage)])
    const { errorInstance, numRuns } = await simulate({ ...parameters, endOnFailure: true })
    const broke = errorInstance?.code === 'ERR_ASSERTION'
    const how = errorInstance?.message.split('\n')[0] ?? ''
    console.log(`| ${breakage.rule} | ${broke ? numRuns : 'NOT CAUGHT'} | ${how} |`)
    if (broke) caught++
  }
  return caught === BREAKAGES.length
}

void (options.broken ? checkBroken() : checkSound()).then(passed => {
  process.exitCode = passed ? 0 : 1
})
