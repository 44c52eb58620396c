import { openDB, type IDBPObjectStore } from 'idb'
import { v4 as uuid } from 'uuid'
import type { KeyValue } from './keyValue'

const NAME = 'beekeeping-log'
const VALUES = 'values'
const OWNER_KEY = 'owner'

type Writer = IDBPObjectStore<unknown, [typeof VALUES], typeof VALUES, 'readwrite'>

const thisTab = uuid()
const database = openDB(NAME, 1, { upgrade: created => created.createObjectStore(VALUES) })

/** Only the tab opened last may write: another tab's cached pages would overwrite its records. */
async function write(change: (store: Writer) => Promise<unknown>[]): Promise<void> {
  const transaction = (await database).transaction(VALUES, 'readwrite', { durability: 'strict' })
  const { store, done } = transaction
  // The check travels with the writes, which saves a save two trips to the storage process.
  const checked = store
    .get(OWNER_KEY)
    .then(owner => (owner === thisTab ? transaction.commit() : transaction.abort()))
  await Promise.all([done, checked, ...change(store)])
}

export const deviceStorage: KeyValue = {
  async get(keys) {
    const { store } = (await database).transaction(VALUES)
    return Promise.all(keys.map(async key => ((await store.get(key)) as string) ?? null))
  },
  set: entries => write(store => entries.map(([key, value]) => store.put(value, key))),
  remove: keys => write(store => keys.map(key => store.delete(key))),
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`)
    return (await (await database).getAllKeys(VALUES, range)) as string[]
  },
}

export async function claimStorage(onLost: () => void): Promise<void> {
  await (await database).put(VALUES, thisTab, OWNER_KEY)
  const tabs = new BroadcastChannel(NAME)
  // A second claim from this tab, as after "Try again", reaches its own earlier channel.
  tabs.onmessage = ({ data }) => data !== thisTab && onLost()
  tabs.postMessage(thisTab)
  // Without this a browser short of space may clear the site. Plain-HTTP pages lack the API.
  void navigator.storage?.persist()
}
