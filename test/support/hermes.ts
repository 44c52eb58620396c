// What Node has and Hermes lacks, by owner.
const LACKING = {
  globalThis: ['WebAssembly', 'SharedArrayBuffer', 'Atomics'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  'Array.prototype': ['toSorted'],
}

/** Makes code that relies on one of them fail here, as it would on a phone. */
export function removeWhatHermesLacks(global) {
  for (const [path, names] of Object.entries(LACKING)) {
    const owner = path.split('.').reduce((object, key) => object[key], global)
    for (const name of names) delete owner[name]
  }
}
