import { spawnSync } from 'node:child_process'

function runTool(tool: string, databaseUrl: string, options: string[]): void {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl)
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) }
  url.password = ''
  const { error, status, stderr } = spawnSync(
    tool,
    ['--no-password', '--no-owner', '--no-privileges', `--dbname=${url}`, ...options],
    { env: { ...process.env, ...password }, encoding: 'utf8' },
  )
  if (error) throw new Error(`${tool} could not be run. Install PostgreSQL’s client programs.`)
  if (status !== 0) throw new Error(stderr.trim())
}

export function backUpPostgres(databaseUrl: string, target: string): void {
  runTool('pg_dump', databaseUrl, ['--format=custom', `--file=${target}`])
}

/** Into an empty database only: where the tables exist, it fails and changes nothing. */
export function restorePostgres(databaseUrl: string, source: string): void {
  runTool('pg_restore', databaseUrl, ['--single-transaction', source])
}
