import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

// Expo's own reads only UTF-8.
Object.assign(globalThis, { TextDecoder })
