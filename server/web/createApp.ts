import helmet from '@fastify/helmet'
import Fastify, { type FastifyInstance } from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import type { Config } from '../config'
import { sendError } from '../errors'
import { limitJsonShape } from './jsonLimits'
import { SMALL_BODY_BYTES } from './largeBodies'
import { loggerOptions } from './logging'

// Fastify's default is to wait for ever. A photo of 2 MB at 10 kbit/s needs 27 minutes.
const REQUEST_MS = 30 * 60_000
const SILENCE_MS = 120_000
// What requests under way get when the server stops. The app repeats one that is cut off.
const CLOSING_MS = 5000

/** What every route shares: limits, validation, errors, logging and security headers. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(config),
    trustProxy: config.TRUST_PROXY ?? false,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: REQUEST_MS,
    connectionTimeout: SILENCE_MS,
    // Some QR readers and chat apps add one to the buyers' link.
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendError)
  app.decorateRequest('userId', '')
  limitJsonShape(app)
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), CLOSING_MS).unref()
  })
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'", 'data:'],
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        // A server on a home network speaks plain HTTP.
        'upgrade-insecure-requests': null,
      },
    },
  })
  return app
}
