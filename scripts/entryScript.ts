import { readFileSync, writeFileSync } from 'node:fs'

const escaped = (letter: string): string =>
  `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`

/** Two changes of form that make the app's first script quicker for a browser to start. */
export function tuneEntryScript(file: string): void {
  const tuned = readFileSync(file, 'utf8')
    // Metro escapes all but licence comments, where one "ë" doubles the whole script in memory.
    .replace(/[\u0080-\uffff]/g, escaped)
    // Libraries make errors as they load. With developer tools attached, V8 parses every function
    // on an error's stack again, and the outermost would be the whole script.
    .replace(/^__r\((\d+)\);$/gm, 'queueMicrotask(()=>__r($1));')
  writeFileSync(file, tuned)
}
