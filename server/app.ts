import helmet from '@fastify/helmet'
import Fastify, { type FastifyInstance } from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import { authRoutes } from './auth/routes'
import { batchRoutes } from './batches/routes'
import { readConfig, type Environment } from './config'
import type { Context, Routes } from './context'
import { openDatabase } from './database/open'
import { sendError } from './errors'
import { photoRoutes } from './photos/routes'
import { planRoutes } from './plans/routes'
import { syncRoutes } from './sync/routes'
import { weatherRoutes } from './weather/routes'
import { serveWebApp } from './web/serveWebApp'

const resources: Routes[] = [
  authRoutes,
  syncRoutes,
  photoRoutes,
  weatherRoutes,
  batchRoutes,
  planRoutes,
]

export interface RunningServer extends Context {
  app: FastifyInstance
  url: string
}

export async function startServer(
  environment: Environment,
  webRoot?: string,
): Promise<RunningServer> {
  const config = readConfig(environment)
  const context: Context = { config, environment, db: await openDatabase(config) }

  const app = Fastify({ logger: { level: 'warn' }, bodyLimit: 64 * 1024 })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendError)
  app.decorateRequest('userId', '')
  app.addHook('onClose', () => context.db.destroy())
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

  app.get('/health', async () => ({ status: 'ok' }))
  for (const routes of resources) await app.register(routes, context)
  await serveWebApp(app, webRoot)

  const url = await app.listen({ port: config.PORT, host: config.HOST })
  return { ...context, app, url }
}
