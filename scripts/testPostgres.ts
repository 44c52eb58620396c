import { execFileSync, spawnSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'

const DEBIAN_VERSIONS = '/usr/lib/postgresql'

function newestPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []
  const programs = versions
    .sort((a, b) => Number(b) - Number(a))
    .map(version => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .find(folder => existsSync(path.join(folder, 'initdb')))
  if (programs) return programs
  throw new Error('Install Debian’s postgresql package, or run jest with TEST_DATABASE_URL set.')
}

/** PostgreSQL rejects to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']))
  return { uid: id('-u'), gid: id('-g') }
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

/** Runs the server's tests, or those that the arguments name, on a cluster made for the purpose. */
async function testOnPostgres(): Promise<number> {
  const programs = newestPrograms()
  const owner = clusterOwner()
  const port = await freePort()
  const password = randomBytes(12).toString('hex')
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-postgres-'))
  const run = (program: string, ...options: string[]): void => {
    execFileSync(path.join(programs, program), ['-D', 'cluster', ...options], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    })
  }
  // Ctrl-C ends jest, and this process lives on to stop the cluster.
  process.on('SIGINT', () => {})
  try {
    if (owner) chownSync(folder, owner.uid, owner.gid)
    writeFileSync(path.join(folder, 'password'), password)
    run(
      'initdb',
      '-U',
      'postgres',
      '--pwfile=password',
      '-A',
      'scram-sha-256',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    )
    run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 300`, 'start')
    const chosen =
      process.argv.length > 2 ? process.argv.slice(2) : [path.resolve('server') + path.sep]
    const { status } = spawnSync(
      process.execPath,
      [require.resolve('jest/bin/jest'), ...chosen, '--selectProjects', 'node'],
      {
        stdio: 'inherit',
        env: {
          ...process.env,
          PATH: programs + path.delimiter + process.env.PATH,
          TEST_DATABASE_URL: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
        },
      },
    )
    return status ?? 1
  } finally {
    if (existsSync(path.join(folder, 'cluster/postmaster.pid')))
      run('pg_ctl', '-m', 'immediate', 'stop')
    rmSync(folder, { recursive: true })
  }
}

void testOnPostgres().then(status => process.exit(status))
