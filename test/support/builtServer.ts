import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

async function launch(program, env) {
  const child = spawn(process.execPath, [program], {
    env,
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
  async function kill() {
    child.kill('SIGKILL')
    await exited
  }
  return { url, pid: child.pid, kill }
}

/** `dist/server.js` with the web build, as its own process. Only `environment` configures it. */
export async function startBuiltServer(environment = {}, checkout = '.') {
  const program = path.join(checkout, 'dist/server.js')
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-'))
  const env = { PORT: '0', DATA_DIR: folder, ...environment }
  const run = (...words) => execFileSync(process.execPath, [program, ...words], { env })
  let running = await launch(program, env)
  const { url, pid } = running

  /** At the same address, with these settings added. */
  async function restart(settings = {}, meanwhile = () => {}) {
    await running.kill()
    meanwhile()
    running = await launch(program, { ...env, ...settings, PORT: new URL(url).port })
  }

  /** Gives the function that restores the backup. */
  function backUp() {
    const file = path.join(folder, 'backup')
    run('backup', file)
    return () => restart({}, () => run('restore', file))
  }

  async function stop() {
    await running.kill()
    rmSync(folder, { recursive: true })
  }
  return { url, pid, dataFolder: folder, restart, backUp, stop }
}
