import { mapInSteps, type Steps } from '../lists/steps'
import { guessField } from './headers'
import type { Table } from './table'
import { headerConcepts } from './words/headerWords'
import { fits } from './words/lexicon'
import type { OwnWords } from './words/ownWords'

// An app's export refers to a hive by its id, and lists hives and apiaries on sheets of their own.

type Listed = 'hive' | 'apiary'

const columnOf = ({ headers }: Table, needed: string, allowed = ''): number =>
  headers.findIndex(header => fits(headerConcepts(header), [null, needed, allowed]))

function referenceTo(field: Listed, { headers }: Table, own: OwnWords): number {
  return headers.findIndex(
    header => headerConcepts(header)?.has('id') && guessField(header, own)?.field === field,
  )
}

function listOf(field: Listed, tables: readonly Table[], own: OwnWords): Table | undefined {
  return tables.find(
    table =>
      guessField(table.rows[0]?.heading.sheet ?? '', own)?.field === field &&
      columnOf(table, 'name', field) >= 0,
  )
}

function lookUp(field: Listed, list: Table, column: number, own: OwnWords): Map<string, string> {
  const id = Math.max(columnOf(list, 'id'), referenceTo(field, list, own))
  return new Map(id < 0 ? [] : list.rows.map(({ cells }) => [cells[id] ?? '', cells[column] ?? '']))
}

/** The tables that are not such lists, with names in place of the ids of hives and apiaries. */
export function* withNamesForIds(tables: readonly Table[], own: OwnWords): Steps<Table[]> {
  const [hives, apiaries] = [listOf('hive', tables, own), listOf('apiary', tables, own)]
  const others = tables.filter(table => table !== hives && table !== apiaries)
  if (!hives || others.length === 0) return [...tables]
  const hiveNames = lookUp('hive', hives, columnOf(hives, 'name', 'hive'), own)
  const homes = lookUp('hive', hives, referenceTo('apiary', hives, own), own)
  const apiaryNames =
    apiaries && lookUp('apiary', apiaries, columnOf(apiaries, 'name', 'apiary'), own)
  const homeHeader = apiaryNames && hives.headers[referenceTo('apiary', hives, own)]

  function* withNames(table: Table): Steps<Table> {
    const hive = referenceTo('hive', table, own)
    if (hive < 0) return table
    const headers = [...table.headers]
    const given = referenceTo('apiary', table, own)
    const apiary = given < 0 && homeHeader ? headers.push(homeHeader) - 1 : given
    const rows = yield* mapInSteps(table.rows, row => {
      const cells = headers.map((_, index) => row.cells[index] ?? '')
      const hiveId = cells[hive] ?? ''
      const apiaryId = cells[apiary] || (homes.get(hiveId) ?? '')
      cells[hive] = hiveNames.get(hiveId) ?? hiveId
      if (apiary >= 0) cells[apiary] = apiaryNames?.get(apiaryId) ?? apiaryId
      return { ...row, cells }
    })
    return { headers, rows }
  }
  const named: Table[] = []
  for (const table of others) named.push(yield* withNames(table))
  return named
}
