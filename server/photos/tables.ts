import type { Migration } from 'kysely'

export type PhotoTables = object

export const photoTables: Migration = { async up() {} }
