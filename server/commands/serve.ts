import path from 'node:path'
import type { FastifyInstance } from 'fastify'
import { startServer } from '../app'
import { IN_MEMORY, type Config, type Environment } from '../config'
import { chooseProvider } from '../weather/chooseProvider'

const NO_WEATHER =
  'Weather is off. To turn it on, set WEATHER_URL to a server that speaks the Open-Meteo protocol (see docs/photos-and-weather.md).'

const STOPPING_MS = 25_000

/** Whatever is cut short is in a transaction, or resumes at the next start. */
function stop(app: FastifyInstance): void {
  setTimeout(() => {
    app.log.error('stopped with work still under way')
    process.exit(1)
  }, STOPPING_MS).unref()
  app.close().catch((err: unknown) => app.log.error({ err }, 'stopping failed'))
}

function whereDataIs({ DATABASE_URL, DATA_DIR }: Config): string {
  if (DATABASE_URL === IN_MEMORY) return 'memory, and is lost when the server stops'
  return DATABASE_URL ? 'PostgreSQL' : DATA_DIR
}

export async function serve(environment: Environment): Promise<string> {
  // The build bundles this file into dist/server.js, beside the web app.
  const { app, url, config } = await startServer(environment, path.join(__dirname, 'web'))
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(app))
  // The log may be a file on the disk that is full, and devices can still download.
  process.stdout.on('error', () => {})
  return [
    `Beekeeping Log is running at ${url}`,
    `Data is kept in ${whereDataIs(config)}`,
    ...(chooseProvider(environment) ? [] : [NO_WEATHER]),
  ].join('\n')
}
