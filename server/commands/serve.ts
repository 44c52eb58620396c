import path from 'node:path'
import { startServer } from '../app'
import { IN_MEMORY, type Config, type Environment } from '../config'
import { chooseProvider } from '../weather/chooseProvider'

const NO_WEATHER =
  'Weather is off. To turn it on, set WEATHER_URL to a server that speaks the Open-Meteo protocol (see docs/photos-and-weather.md).'

function whereDataIs({ DATABASE_URL, DATA_DIR }: Config): string {
  if (DATABASE_URL === IN_MEMORY) return 'memory, and is lost when the server stops'
  return DATABASE_URL ? 'PostgreSQL' : DATA_DIR
}

export async function serve(environment: Environment): Promise<string> {
  // The build bundles this file into dist/server.js, beside the web app.
  const { app, url, config } = await startServer(environment, path.join(__dirname, 'web'))
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close())
  return [
    `Beekeeping Log is running at ${url}`,
    `Data is kept in ${whereDataIs(config)}`,
    ...(chooseProvider(environment) ? [] : [NO_WEATHER]),
  ].join('\n')
}
