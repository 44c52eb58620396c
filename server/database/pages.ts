import { setImmediate as letRequestsIn } from 'node:timers/promises'

export const PAGE_ROWS = 500

/** Reads page after page until one is empty. SQLite never yields by itself, so this does. */
export async function* pagesOf<Row>(
  pageAfter: (last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (
    let rows = await pageAfter(undefined);
    rows.length > 0;
    rows = await pageAfter(rows.at(-1))
  ) {
    yield rows
    await letRequestsIn()
  }
}
