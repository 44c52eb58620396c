import { webcrypto } from 'node:crypto'

export const getRandomValues = bytes => webcrypto.getRandomValues(bytes)
