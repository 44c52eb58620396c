import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

/** `dist/server.js` with the web build, as its own process. Only `environment` configures it. */
export async function startBuiltServer(environment = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-'))
  const child = spawn(process.execPath, ['dist/server.js'], {
    env: { PORT: '0', DATA_DIR: folder, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', text => {
      const [, address] = /running at (\S+)/.exec(String(text)) ?? []
      if (address) resolve(address)
    })
    exited.then(() => reject(new Error('The server stopped before it was ready')))
  })
  async function stop() {
    child.kill('SIGKILL')
    await exited
    rmSync(folder, { recursive: true })
  }
  return { url, pid: child.pid, dataFolder: folder, stop }
}
