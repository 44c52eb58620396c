import path from 'node:path'
import Sqlite from 'better-sqlite3'
import {
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type DialectAdapter,
  type SqliteDatabase,
} from 'kysely'

const KEPT_STATEMENTS = 200

export const sqliteFile = (folder: string): string => path.join(folder, 'beekeeping-log.sqlite')

// SQLite can roll back a table change, but Kysely assumes not: a kill would leave half a migration.
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

class AtomicDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicAdapter()
  }
}

/** Kysely prepares each query anew, which is a tenth of the cost of a sync. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>()
  return {
    close: () => database.close(),
    prepare(query) {
      // A commit that finds the disk full rolls back. A second rollback would fail, and hide why.
      if (query === 'rollback' && !database.inTransaction) return database.prepare('select 1')
      if (statements.size > KEPT_STATEMENTS) statements.clear()
      const statement = statements.get(query) ?? database.prepare(query)
      statements.set(query, statement)
      return statement
    },
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file)
  database.pragma('journal_mode = WAL')
  // In WAL mode a commit is not flushed to disk without this.
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  // A deleted account must not linger in the file's free pages.
  database.pragma('secure_delete = ON')
  return new AtomicDialect({ database: reusingStatements(database) })
}
