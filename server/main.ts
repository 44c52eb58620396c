import path from 'node:path'
import { startServer } from './app'

async function serve(): Promise<void> {
  const { app, url, config } = await startServer(process.env, path.join(__dirname, 'web'))
  console.log(`Beekeeping Log is running at ${url}\nData is kept in ${config.DATA_DIR}`)
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close())
}

serve().catch((error: unknown) => {
  console.error(
    `Beekeeping Log could not start.\n${error instanceof Error ? error.message : error}`,
  )
  process.exit(1)
})
