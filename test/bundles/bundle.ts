import { readdirSync, readFileSync } from 'node:fs'
import { SourceMap } from 'node:module'
import { Script } from 'node:vm'

export const BUNDLES = '.cache/phone-bundles'
/** Built into the bundles. The fake network leads it to the test's own server. */
export const API_URL = 'https://bees.test'

export function bundlePath(os) {
  const folder = `${BUNDLES}/_expo/static/js/${os}`
  return `${folder}/${readdirSync(folder).find(file => file.endsWith('.js'))}`
}

const scripts = {}
const maps = {}

export const scriptOf = os =>
  (scripts[os] ??= new Script(readFileSync(bundlePath(os), 'utf8'), { filename: 'bundle' }))

/** Names the source files in a stack of the minified bundle. */
export const withSources = (os, stack) =>
  stack.replace(/bundle:(\d+):(\d+)/g, (_, line, column) => {
    maps[os] ??= new SourceMap(JSON.parse(readFileSync(`${bundlePath(os)}.map`, 'utf8')))
    const { originalSource, originalLine } = maps[os].findEntry(line - 1, column - 1)
    return `${originalSource}:${originalLine + 1}`
  })
