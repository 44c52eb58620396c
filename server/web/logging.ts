import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify'
import type { Config } from '../config'

// Addresses carry coordinates and public tokens, and an error's message and fields can quote a
// stored value or a provider's address with its key. So only what is listed here is logged.
const serializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error: FastifyError) => ({
    type: error?.name,
    message: '',
    code: error?.code,
    stack: (error?.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? []).join('\n'),
  }),
  // Fastify's own warnings quote the address.
  msg: (text: unknown) => String(text).replace(/\?\S+/g, ''),
}

export function loggerOptions({ LOG_LEVEL }: Config): FastifyServerOptions['logger'] {
  return { level: LOG_LEVEL, serializers }
}
