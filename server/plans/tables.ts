import type { Migration } from 'kysely'

export type PlanTables = object

export const planTables: Migration = { async up() {} }
