import { z } from 'zod'
import { readSettings, webAddress, type Environment } from '../config'
import { isStandIn } from '../standIn/environment'
import { sampleAnalyser } from '../standIn/samples'
import { UnfinishedAnalysis, type Analyser } from './analyser'
import { judgeQuality, measure } from './quality'
import { askVisionModel } from './vision'

const MEASURING_TIMEOUT_MS = 15_000

const settingsSchema = z.object({
  VISION_URL: webAddress.optional(),
  VISION_MODEL: z.string().default('default'),
  VISION_KEY: z.string().optional(),
  VISION_TIMEOUT_MS: z.coerce.number().int().positive().default(120_000),
})

export function chooseAnalyser(environment: Environment): Analyser {
  if (isStandIn(environment)) return sampleAnalyser
  const settings = readSettings(settingsSchema, environment)
  const { VISION_URL: url, VISION_MODEL: model, VISION_KEY: key } = settings
  return {
    timeoutMs: url ? settings.VISION_TIMEOUT_MS : MEASURING_TIMEOUT_MS,
    async analyse(subject) {
      const quality = judgeQuality(await measure(subject.photoFile))
      if (!url) return quality
      try {
        return { ...quality, suggestions: await askVisionModel({ url, model, key }, subject) }
      } catch (error) {
        throw new UnfinishedAnalysis(quality, error)
      }
    },
  }
}
