import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify'
import type { Config } from '../config'

const withoutCoordinates = (text: string): string =>
  text.replace(/\?\S+/g, '').replace(/(?<![\d.])\d+\.\d+(?!\.?\d)/g, '…')

/** Parsers, drivers and HTTP clients give their errors a name or a code. */
const isOwn = (error: FastifyError): boolean => error?.name === 'Error' && !error.code

// Addresses carry coordinates and public tokens, and a library error's message and fields can quote
// a stored value or a provider's address with its key. So only what is listed here is logged.
const serializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error: FastifyError) => ({
    type: error?.name,
    // What follows a colon may quote a reply, and with it a key.
    message: isOwn(error) ? withoutCoordinates(error.message.replace(/: [^]*/, '')) : '',
    // `fetch` says why it failed, such as ECONNREFUSED, only in its error's cause.
    code: error?.code ?? (error?.cause as NodeJS.ErrnoException | undefined)?.code,
    stack: (error?.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? []).join('\n'),
  }),
  // Fastify's own warnings quote the address.
  msg: (text: unknown) => withoutCoordinates(String(text)),
}

export function loggerOptions({ LOG_LEVEL }: Config): FastifyServerOptions['logger'] {
  return { level: LOG_LEVEL, serializers, stream: process.stdout }
}
