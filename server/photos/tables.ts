import type { Migration } from 'kysely'
import type { Analysis } from '@/domain/records/attachments'
import { ownedTable } from '../database/ownedTable'

/** In the database, so that one backup holds everything and any server process can serve it. */
interface PhotoFileRow {
  user_id: string
  photo_id: string
  thumbnail: Buffer
  picture: Buffer
}

/** The queue, and the count against the monthly cap. The results are records. */
export interface AnalysisRow {
  user_id: string
  photo_id: string
  hive_id: string
  state: Analysis['state']
  /** When a pending analysis may be taken. Taking it moves this on, so a crash only delays it. */
  due_at: string
  attempts: number
  /** The month that a finished analysis counts against. */
  counted_in: string | null
}

export interface PhotoTables {
  pictures: PhotoFileRow
  analyses: AnalysisRow
}

export const photoTables: Migration = {
  async up(db) {
    // SQLite stores a blob unchanged whatever the column's type is called.
    await ownedTable(db, 'pictures')
      .addColumn('photo_id', 'text', column => column.notNull())
      .addColumn('thumbnail', 'bytea', column => column.notNull())
      .addColumn('picture', 'bytea', column => column.notNull())
      .addPrimaryKeyConstraint('pictures_key', ['user_id', 'photo_id'])
      .execute()
    await ownedTable(db, 'analyses')
      .addColumn('photo_id', 'text', column => column.notNull())
      .addColumn('hive_id', 'text', column => column.notNull())
      .addColumn('state', 'text', column => column.notNull())
      .addColumn('due_at', 'text', column => column.notNull())
      .addColumn('attempts', 'integer', column => column.notNull())
      .addColumn('counted_in', 'text')
      .addPrimaryKeyConstraint('analyses_key', ['user_id', 'photo_id'])
      .execute()
    const indexes = {
      analyses_due: ['state', 'due_at'],
      analyses_counted: ['user_id', 'counted_in'],
    }
    for (const [name, columns] of Object.entries(indexes)) {
      await db.schema.createIndex(name).on('analyses').columns(columns).execute()
    }
  },
}
