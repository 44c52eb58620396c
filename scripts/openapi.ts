import { mkdirSync, writeFileSync } from 'node:fs'
import swagger from '@fastify/swagger'
import type { FastifyInstance, InjectOptions } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { version } from '../package.json'
import { addApi } from '../server/app'
import { IN_MEMORY, readConfig } from '../server/config'
import { openDatabase } from '../server/database/open'
import { errorReplySchema } from '../server/errors'
import { createApp } from '../server/web/createApp'

type Paths = Record<string, Record<string, { security?: object[]; responses: object }>>

const FAILURE = {
  description: 'A rejection or failure. api.md lists the codes.',
  content: {
    'application/json': { schema: z.toJSONSchema(errorReplySchema, { target: 'openapi-3.0' }) },
  },
}

/** Schemas do not say which routes need a token, so each is asked without one. */
async function addSharedParts(app: FastifyInstance, paths: Paths): Promise<void> {
  for (const [url, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const { statusCode } = await app.inject({ url, method: method as InjectOptions['method'] })
      operation.security = statusCode === 401 ? [{ token: [] }] : []
      operation.responses = {
        ...operation.responses,
        default: { $ref: '#/components/responses/failure' },
      }
    }
  }
}

async function writeOpenApi(): Promise<void> {
  const environment = { DATABASE_URL: IN_MEMORY }
  const config = readConfig(environment)
  const app = await createApp(config)
  await app.register(swagger, {
    openapi: {
      info: { title: 'Beekeeping Log', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
        responses: { failure: FAILURE as { description: string } },
      },
    },
    transform: jsonSchemaTransform,
  })
  await addApi(app, { config, environment, db: await openDatabase(config) })
  await app.ready()
  const document = app.swagger()
  await addSharedParts(app, document.paths as Paths)
  await app.close()
  mkdirSync('docs', { recursive: true })
  writeFileSync('docs/openapi.json', JSON.stringify(document))
}

void writeOpenApi()
