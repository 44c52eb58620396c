import { namedSigns } from '@/domain/inspection/diseases'
import { mitesPer100 } from '@/domain/inspection/score'
import { DEFAULT_SAMPLE_BEES, queenFinding, type Inspection } from '@/domain/records/inspection'
import type { Wording } from './reminderText'

type Field = keyof Inspection | 'mitesPer100'
type Facts = Partial<Record<Field, { name: string; value: string }>>

/** Every answer that the inspection holds, in words. What was not asked is left out. */
export function inspectionFacts(data: Inspection, { t, formats }: Wording): Facts {
  const { storesKg, diseaseSigns: signs } = data
  const queen = queenFinding(data)
  const mites = mitesPer100(data)
  const yesNo = (yes?: boolean | null): string | null =>
    yes == null ? null : t(yes ? 'common.yes' : 'common.no')
  const rated = (rating?: number | null): string | null =>
    rating ? t('inspection.outOfFive', { rating }) : null
  const named = namedSigns(signs ?? []).map(sign => t(`diseaseSign.${sign}`))
  const answers: [Field, string, string | number | null | undefined][] = [
    ['queenStatus', t('inspection.step.queen'), queen && t(`queenStatus.${queen}`)],
    ['eggsSeen', t('inspection.eggs'), yesNo(data.eggsSeen)],
    ['swarmCells', t('flag.swarmCells'), yesNo(data.swarmCells)],
    ['broodPattern', t('rating.broodPattern.name'), rated(data.broodPattern)],
    ['temperament', t('rating.temperament.name'), rated(data.temperament)],
    ['strength', t('rating.strength.name'), rated(data.strength)],
    ['framesBees', t('inspection.framesBees'), data.framesBees],
    ['broodFrames', t('inspection.step.broodFrames'), data.broodFrames],
    [
      'storesKg',
      t('inspection.step.stores'),
      storesKg == null ? null : formats.measure('weight', storesKg),
    ],
    ['miteCount', t('mites.count'), data.miteCount],
    [
      'sampleBees',
      t('mites.sample'),
      mites === null ? null : (data.sampleBees ?? DEFAULT_SAMPLE_BEES),
    ],
    ['mitesPer100', t('trend.mites'), mites],
    ['miteDropPerDay', t('mites.drop'), data.miteDropPerDay],
    ['diseaseSigns', t('flag.disease'), signs && (named.join(', ') || yesNo(signs.length > 0))],
  ]
  const facts: Facts = {}
  for (const [field, name, value] of answers) {
    if (value == null) continue
    facts[field] = { name, value: typeof value === 'number' ? formats.number(value, 2) : value }
  }
  return facts
}
