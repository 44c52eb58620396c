import type { Migration } from 'kysely'

export type BatchTables = object

export const batchTables: Migration = { async up() {} }
