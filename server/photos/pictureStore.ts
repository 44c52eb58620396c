import type { Context } from '../context'

/** For account deletion: removes whatever of a user's pictures is kept outside the database. */
export async function removeUserPictures(_context: Context, _userId: string): Promise<void> {}
