// Rows are copied in place of a file, so that thousands of histories can share one running server.
const TABLES = ['records', 'versions', 'heads']

/** Gives a function that puts the server's synced data back as it is now. It has one account. */
export async function backUp({ db }) {
  const { head } = await db.selectFrom('users').select('head').executeTakeFirstOrThrow()
  const rows = await Promise.all(TABLES.map(table => db.selectFrom(table).selectAll().execute()))
  return async () => {
    for (const [index, table] of TABLES.entries()) {
      await db.deleteFrom(table).execute()
      if (rows[index].length > 0) await db.insertInto(table).values(rows[index]).execute()
    }
    await db.updateTable('users').set({ head }).execute()
  }
}
