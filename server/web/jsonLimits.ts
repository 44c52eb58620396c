import type { FastifyRequest } from 'fastify'
import { HttpError } from '../errors'

const DEPTH_LIMIT = 16
const ENTRY_LIMIT = 1000
const VALUE_LIMIT = 200_000

const isNested = (value: unknown): value is object => typeof value === 'object' && value !== null

function tooComplex(limit: string): HttpError {
  return new HttpError(400, 'invalid_request', `A JSON body holds at most ${limit}.`)
}

/** A small body can still overflow the stack, or keep validation busy for seconds. */
export async function limitJsonShape({ body, mediaType }: FastifyRequest): Promise<void> {
  if (mediaType !== 'application/json') return
  let values = 0
  let level = [body].filter(isNested)
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > DEPTH_LIMIT) throw tooComplex(`${DEPTH_LIMIT} levels of nesting`)
    level = level.flatMap(parent => {
      const children: unknown[] = Array.isArray(parent) ? parent : Object.values(parent)
      values += children.length
      if (children.length > ENTRY_LIMIT) throw tooComplex(`${ENTRY_LIMIT} entries in one place`)
      if (values > VALUE_LIMIT) throw tooComplex(`${VALUE_LIMIT} values`)
      return children.filter(isNested)
    })
  }
}
