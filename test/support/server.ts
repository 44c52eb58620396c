import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { startServer } from '../../server/app'

/** The real server, in this process, on a free port and a data folder of its own. */
export async function startTestServer(environment = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-'))
  const server = await startServer({ PORT: '0', DATA_DIR: folder, ...environment })
  async function stop() {
    await server.app.close()
    rmSync(folder, { recursive: true })
  }
  return { ...server, stop }
}
