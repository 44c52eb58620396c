import { PostgresDialect, type Dialect } from 'kysely'
import { Pool, TypeOverrides, types } from 'pg'

const CONNECT_MS = 15_000
// A process that vanishes in mid-push must not hold its user's lock for ever.
const ABANDONED_TRANSACTION_MS = 60_000

export function postgresDialect(connectionString: string): Dialect {
  // Stamps and counts fit a double, and SQLite gives them as numbers too.
  const asOnSqlite = new TypeOverrides()
  asOnSqlite.setTypeParser(types.builtins.INT8, Number)
  const pool = new Pool({
    connectionString,
    types: asOnSqlite,
    connectionTimeoutMillis: CONNECT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  })
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  return new PostgresDialect({ pool })
}
