const AFTER_FIRST_UNLOCK = 0
const WHEN_UNLOCKED = 5

export const storage = {
  state: () => ({ storage: new Map(), keychain: new Map(), locked: false }),

  modules: ({ storage, keychain }, { phone }) => ({
    RNCAsyncStorage: {
      multiGet: async (keys, answer) =>
        answer(
          null,
          keys.map(key => [key, storage.get(key) ?? null]),
        ),
      multiSet: async (pairs, answer) => answer(pairs.forEach(pair => storage.set(...pair))),
      multiRemove: async (keys, answer) => answer(keys.forEach(key => storage.delete(key))),
      getAllKeys: async answer => answer(null, [...storage.keys()]),
    },
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK,
      WHEN_UNLOCKED,
      async getValueWithKeyAsync(key) {
        if (!keychain.has(key)) return null
        const { value, accessible = WHEN_UNLOCKED } = keychain.get(key)
        if (phone.os === 'ios' && phone.locked && accessible === WHEN_UNLOCKED) {
          throw new Error('User interaction is not allowed')
        }
        return value
      },
      // Writing an item again changes its value only.
      setValueWithKeyAsync: async (value, key, { keychainAccessible: accessible }) =>
        keychain.set(key, { ...(keychain.get(key) ?? { accessible }), value }),
      deleteValueWithKeyAsync: async key => keychain.delete(key),
    },
  }),
}
