import { z } from 'zod'
import { PUBLIC_ADDRESS_PATH, publicAddressSchema } from '@/domain/harvests/provenance'
import type { Routes } from '../context'
import { languageOf } from '../language'
import { findProvenance } from './findProvenance'
import { provenancePage } from './provenancePage'

const NOTHING_BUT_STYLE = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"

/** Neither route needs an account. */
export const batchRoutes: Routes = async (app, { db, config }) => {
  app.get(PUBLIC_ADDRESS_PATH, { schema: { response: { 200: publicAddressSchema } } }, () => ({
    publicUrl: config.PUBLIC_URL ?? null,
  }))

  app.get(
    '/honey/:token',
    { schema: { params: z.object({ token: z.string() }) } },
    async (request, reply) => {
      const batch = await findProvenance(db, request.params.token)
      return reply
        .status(batch ? 200 : 404)
        .type('text/html; charset=utf-8')
        .headers({
          'cache-control': 'no-cache',
          'content-security-policy': NOTHING_BUT_STYLE,
          vary: 'accept-language',
        })
        .send(provenancePage(batch, await languageOf(request)))
    },
  )
}
