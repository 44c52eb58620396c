import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { HttpError } from '../errors'
import { hasHashedName } from './hashedName'

/** Serves the web build, if there is one, and its page for every screen's address. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const lasts = hasHashedName(file)
        response.setHeader('cache-control', lasts ? 'max-age=31536000, immutable' : 'no-cache')
        // Or a proxy's cache would give Brotli to a browser that did not ask for it.
        response.setHeader('vary', 'accept-encoding')
      },
    })
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html')
    if (root && wantsPage) return reply.sendFile('index.html')
    throw new HttpError(404, 'not_found', 'There is no such route.')
  })
}
