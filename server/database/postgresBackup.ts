import { spawnSync } from 'node:child_process'
import { Kysely, sql } from 'kysely'
import { carryOver, readAccounts, type Restored } from '../account/carryOver'
import { IN_MEMORY, readConfig } from '../config'
import { requireKnownFormat } from './migrate'
import { openDatabase } from './open'
import { postgresDialect } from './postgres'
import type { Database, Tables } from './tables'

/** Starts the name of each schema that holds the tables which a restore replaced. */
const REPLACED = 'replaced_'

function runTool(tool: string, options: string[], secrets = {}): string {
  const { error, status, stdout, stderr } = spawnSync(
    tool,
    ['--no-password', '--no-owner', '--no-privileges', ...options],
    { env: { ...process.env, ...secrets }, encoding: 'utf8' },
  )
  if (error) throw new Error(`${tool} could not be run. Install PostgreSQL’s client programs.`)
  if (status !== 0) throw new Error(stderr.trim())
  return stdout
}

function runOnDatabase(tool: string, databaseUrl: string, options: string[]): void {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl)
  const secrets = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {}
  url.password = ''
  runTool(tool, [`--dbname=${url}`, ...options], secrets)
}

export function backUpPostgres(databaseUrl: string, target: string): void {
  const options = ['--format=custom', `--exclude-schema=${REPLACED}*`, `--file=${target}`]
  runOnDatabase('pg_dump', databaseUrl, options)
}

function formatsOf(backup: string): string[] {
  const options = ['--data-only', '--table=kysely_migration', '--file=-', backup]
  return runTool('pg_restore', options).match(/^\d+-[\w-]+/gm) ?? []
}

/** The database may also hold another program's. */
async function ownTables(): Promise<string[]> {
  const fresh = await openDatabase(readConfig({ DATABASE_URL: IN_MEMORY }))
  const tables = await fresh.introspection.getTables({ withInternalKyselyTables: true })
  await fresh.destroy()
  return tables.map(({ name }) => name)
}

async function moveTables(database: Database, from: string, to: string): Promise<void> {
  const tables = await ownTables()
  await database.transaction().execute(async db => {
    if (to.startsWith(REPLACED)) await db.schema.createSchema(to).execute()
    for (const table of tables) {
      await sql`alter table if exists ${sql.id(from, table)} set schema ${sql.id(to)}`.execute(db)
    }
    if (from.startsWith(REPLACED)) await db.schema.dropSchema(from).execute()
  })
}

interface Target {
  schema: string
  holdsData: boolean
  isInUse: boolean
}

function inspect(db: Database): Promise<Target> {
  return db
    .selectNoFrom([
      sql<string>`current_schema()`.as('schema'),
      sql<boolean>`to_regclass('heads') is not null`.as('holdsData'),
      sql<boolean>`exists (select from pg_stat_activity where datname = current_database()
        and backend_type = 'client backend' and pid <> pg_backend_pid())`.as('isInUse'),
    ])
    .executeTakeFirstOrThrow()
}

/** Every replaced schema is read, so that a restore which was cut short can simply be repeated. */
export async function restorePostgres(databaseUrl: string, source: string): Promise<Restored> {
  const formats = formatsOf(source)
  if (formats.length === 0) throw new Error(`${source} is not a backup of this server.`)
  requireKnownFormat(formats)
  const db = new Kysely<Tables>({ dialect: postgresDialect(databaseUrl) })
  try {
    const { schema, holdsData, isInUse } = await inspect(db)
    if (holdsData && isInUse) {
      throw new Error(
        'Stop the server, and anything else that uses its database, before restoring.',
      )
    }
    const aside = REPLACED + new Date().toISOString().replace(/\D/g, '')
    if (holdsData) await moveTables(db, schema, aside)
    try {
      runOnDatabase('pg_restore', databaseUrl, ['--single-transaction', source])
    } catch (error) {
      if (holdsData) await moveTables(db, aside, schema)
      throw error
    }
    const names = (await db.introspection.getSchemas()).map(({ name }) => name)
    const replaced = names.filter(name => name.startsWith(REPLACED)).sort()
    const accounts = await Promise.all(replaced.map(name => readAccounts(db.withSchema(name))))
    return {
      keptAs: holdsData ? `the schema ${aside}` : null,
      carriedOver: await carryOver(db, accounts),
    }
  } finally {
    await db.destroy()
  }
}
