import { sql, type Migration } from 'kysely'

/** Adds `users.stored_bytes` and `versions.kept_at`. No stored version is dropped. */
export const storageColumns: Migration = {
  async up(db) {
    for (const [table, name] of [
      ['users', 'stored_bytes'],
      ['versions', 'kept_at'],
    ] as const) {
      await db.schema
        .alterTable(table)
        .addColumn(name, 'bigint', column => column.notNull().defaultTo(0))
        .execute()
    }
    await sql`update users set stored_bytes =
      (select coalesce(sum(octet_length(body) + 300), 0) from records where user_id = users.id) +
      (select coalesce(sum(octet_length(body) + 300), 0) from versions where user_id = users.id) +
      (select coalesce(sum(octet_length(picture) + octet_length(thumbnail)), 0)
        from pictures where user_id = users.id)`.execute(db)
  },
}
