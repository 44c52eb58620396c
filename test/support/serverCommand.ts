import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import path from 'node:path'
import { build } from 'esbuild'

/** The `beekeeping-log` command, bundled from the sources without the web app. */
export async function buildCommand() {
  // Inside the project, where the bundle finds its packages.
  mkdirSync('.cache', { recursive: true })
  const folder = mkdtempSync(path.resolve('.cache/command-'))
  const outfile = path.join(folder, 'server.js')
  await build({
    entryPoints: ['server/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
  })
  const servers = []
  const optionsFor = settings => ({ env: { PATH: process.env.PATH, ...settings }, cwd: folder })

  function run(settings, ...words) {
    return new Promise(resolve => {
      execFile(process.execPath, [outfile, ...words], optionsFor(settings), (error, out, err) =>
        resolve({ status: error?.code ?? 0, output: out + err }),
      )
    })
  }

  async function serve(settings, ...words) {
    const child = spawn(process.execPath, [outfile, ...words], optionsFor(settings))
    const closed = once(child, 'close')
    let output = ''
    const stop = async (signal = 'SIGTERM') => {
      child.kill(signal)
      const [status] = await closed
      return { status, output }
    }
    servers.push(stop)
    child.stderr.on('data', text => (output += text))
    const url = await new Promise((resolve, reject) => {
      child.stdout.on('data', text => {
        output += text
        const [, address] = /running at (\S+)\n/.exec(output) ?? []
        if (address) resolve(address)
      })
      closed.then(() => reject(new Error(`The server did not start: ${output}`)))
    })
    return { url, stop, pid: child.pid }
  }

  const stopServers = () => Promise.all(servers.splice(0).map(stop => stop('SIGKILL')))
  return { run, serve, stopServers, remove: () => rmSync(folder, { recursive: true }) }
}
