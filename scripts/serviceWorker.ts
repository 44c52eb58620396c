import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { hasHashedName } from '../server/web/hashedName'

/** Writes the worker that stores every file under `web`, so that the app opens with no network. */
export async function addServiceWorker(web: string): Promise<void> {
  // Slow to load, and a start with nothing to build should not wait for it.
  const { generateSW } = await import('workbox-build')
  await generateSW({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,css,woff2,png,ico,wasm,webmanifest}'],
    // The default would leave out the QR reader, which Expo puts under assets/node_modules.
    globIgnores: [],
    manifestTransforms: [
      files => ({
        manifest: files.map(file => {
          const content = readFileSync(path.join(web, file.url))
          const digest = createHash('sha256').update(content).digest()
          return {
            ...file,
            // A proxy or a Wi-Fi sign-in page may answer 200 with something else.
            integrity: `sha256-${digest.toString('base64')}`,
            // A file with no revision is taken from the browser's cache if the page has loaded it.
            revision: hasHashedName(file.url) ? null : digest.toString('hex'),
          }
        }),
      }),
    ],
    swDest: `${web}/service-worker.js`,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    // The server renders a jar's provenance page itself.
    navigateFallbackDenylist: [/^\/honey\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  })
}
