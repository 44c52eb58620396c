import type { FastifyInstance } from 'fastify'
import { accountRoutes, accountStatusRoutes } from './account/routes'
import { authRoutes } from './auth/routes'
import { batchRoutes } from './batches/routes'
import { readConfig, type Environment } from './config'
import type { Context, Routes } from './context'
import { openDatabase } from './database/open'
import { addHealthRoute } from './health'
import { photoRoutes } from './photos/routes'
import { planRoutes } from './plans/routes'
import { syncRoutes } from './sync/routes'
import { weatherRoutes } from './weather/routes'
import { createApp } from './web/createApp'
import { serveWebApp } from './web/serveWebApp'

const resources: Routes[] = [
  authRoutes,
  accountRoutes,
  accountStatusRoutes,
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

/** Adds the API to the app. Closing the app closes the database. */
export async function addApi(app: FastifyInstance, context: Context): Promise<void> {
  app.addHook('onClose', () => context.db.destroy())
  await addHealthRoute(app, context)
  for (const routes of resources) await app.register(routes, context)
}

export async function startServer(
  environment: Environment,
  webRoot?: string,
): Promise<RunningServer> {
  const config = readConfig(environment)
  const app = await createApp(config)
  const context: Context = { config, environment, db: await openDatabase(config) }
  await addApi(app, context)
  await serveWebApp(app, webRoot)
  const url = await app.listen({ port: config.PORT, host: config.HOST })
  return { ...context, app, url }
}
