import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { build as bundle } from 'esbuild'
import { tuneEntryScript } from './entryScript'
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expo'
import { addServiceWorker } from './serviceWorker'
import { addFonts } from './webFonts'

const WEB = 'dist/web'
const STAMP = 'dist/web-sources.sha256'
const WEB_SOURCES = [
  'app',
  'src',
  'assets',
  'public',
  'app.config.ts',
  'scripts',
  'package.json',
  'babel.config.js',
  'metro.config.js',
]

function filesUnder(entry: string): string[] {
  if (statSync(entry).isFile()) return [entry]
  return readdirSync(entry).flatMap(name => filesUnder(path.join(entry, name)))
}

function fingerprint(): string {
  const hash = createHash('sha256')
  for (const file of [...WEB_SOURCES, 'package-lock.json'].flatMap(filesUnder).sort()) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file))
  }
  return hash.digest('hex')
}

async function compress(file: string): Promise<void> {
  const content = readFileSync(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content))
  await writeFile(`${file}.gz`, await promisify(gzip)(content))
}

async function buildWeb(): Promise<void> {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', WEB], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: EXPO_ENVIRONMENT,
  })
  filesUnder(WEB)
    .filter(file => /entry-\w+\.js$/.test(file))
    .forEach(tuneEntryScript)
  await addFonts(WEB)
  await addServiceWorker(WEB)
  const compressible = filesUnder(WEB).filter(file => /\.(html|js|css|ico|wasm)$/.test(file))
  await Promise.all(compressible.map(compress))
}

async function build(): Promise<void> {
  await bundle({
    entryPoints: { server: 'server/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  })
  const sources = fingerprint()
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return
  console.log('Building the web app. This takes a minute or two, once.')
  await buildWeb()
  writeFileSync(STAMP, sources)
}

void build()
