import { z } from 'zod'
import { signedInSchema, usageSchema } from '@/domain/account/account'
import { logged } from '@/services/diagnostics/errorLog'
import {
  DAMAGED_PREFIX,
  DamagedValueError,
  readJson,
  type KeyValue,
} from '@/services/storage/keyValue'

const KEY = 'account'
// Signing in again needs signal, so damage to one small value must not end the session.
const COPY_KEY = 'account-copy'

const storedAccountSchema = z.object({
  user: signedInSchema.shape.user,
  usage: usageSchema.nullable(),
  /** Set from when its erasure from this device begins until that is done. */
  deleted: z.literal(true).optional(),
})

type StoredAccount = z.infer<typeof storedAccountSchema>

export function keepAccount(storage: KeyValue, account: StoredAccount): Promise<void> {
  return storage.set([KEY, COPY_KEY].map(key => [key, JSON.stringify(account)]))
}

export async function forgetAccount(storage: KeyValue): Promise<void> {
  await storage.remove([COPY_KEY, KEY, ...(await storage.keys(DAMAGED_PREFIX))])
}

function readOne(storage: KeyValue, key: string): Promise<StoredAccount | null> {
  return readJson(storage, key, storedAccountSchema).catch((error: unknown) => {
    if (error instanceof DamagedValueError) return null
    throw error
  })
}

/** Null if nobody is signed in, or both copies are damaged. A failed read rejects. */
export async function readAccount(storage: KeyValue): Promise<StoredAccount | null> {
  const [first, copy] = await Promise.all([
    readOne(storage, KEY),
    readOne(storage, COPY_KEY).catch(logged('reading the account’s copy', null)),
  ])
  const account = first ?? copy
  if (account && !(first && copy)) {
    await keepAccount(storage, account).catch(logged('storing the account'))
  }
  return account
}
