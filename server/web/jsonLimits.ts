import type { FastifyInstance } from 'fastify'
import { HttpError } from '../errors'

const DEPTH_LIMIT = 16
const ENTRY_LIMIT = 1000
const VALUE_LIMIT = 200_000

/** The first limit that the text breaks. Whether it is JSON at all is left to the parser. */
function brokenLimit(text: string): string | null {
  const outerEntries: number[] = []
  let entries = 0
  let values = 0
  for (let at = 0; at < text.length; at++) {
    const sign = text[at]
    if (sign === '"') {
      for (at++; at < text.length && text[at] !== '"'; at++) if (text[at] === '\\') at++
    } else if (sign === ']' || sign === '}') {
      entries = outerEntries.pop() ?? 0
    } else if (sign === '[' || sign === '{' || sign === ',') {
      if (sign !== ',') {
        if (outerEntries.push(entries) > DEPTH_LIMIT) return `${DEPTH_LIMIT} levels of nesting`
        entries = 0
      }
      if (++entries > ENTRY_LIMIT) return `${ENTRY_LIMIT} entries in one place`
      if (++values > VALUE_LIMIT) return `${VALUE_LIMIT} values`
    }
  }
  return null
}

/** Checked on the text, because parsing 6 MB of brackets takes a second and 100 MB. */
export function limitJsonShape(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    const limit = brokenLimit(String(text))
    if (limit) done(new HttpError(400, 'invalid_request', `A JSON body holds at most ${limit}.`))
    else void parse(request, String(text), done)
  })
}
