import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Config, Environment } from './config'
import type { Database } from './database/tables'

export interface Context {
  db: Database
  config: Config
  /** A resource reads its own settings from this, with `readSettings`. */
  environment: Environment
}

export type Routes = FastifyPluginAsyncZod<Context>
