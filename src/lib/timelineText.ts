import type { HiveIndex } from '@/domain/hives/hiveIndex'
import type { Treatment } from '@/domain/records/treatments'
import type { Action } from '@/domain/records/work'
import { withdrawalEndsAt } from '@/domain/treatments/withdrawal'
import { otherHiveIdOf } from '@/domain/work/actions'
import type { Wording } from './reminderText'
import { workText } from './workText'

// What a hive's timeline says on the screen and on paper alike.

export const listed = (parts: readonly unknown[]): string => parts.filter(Boolean).join(' · ')

/** Keeps a date or an age on one line. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0')

/** An action as told from the side of `hiveId`: its own hive, or the other one that it names. */
export function actionLine(
  action: Action,
  hiveId: string,
  { hiveById, apiaryById }: HiveIndex,
  { t, formats }: Wording,
): { title: string; details: string } {
  const { kind, fromApiaryId, toApiaryId, archivedHiveId } = action
  const isOwn = action.hiveId === hiveId
  const other = hiveById.get(otherHiveIdOf(action, hiveId))?.data.name
  const emptied = hiveById.get(archivedHiveId ?? '')?.data.name
  const link = kind === 'split' || kind === 'united' || kind === 'swarmed' ? kind : 'queen'
  return {
    title: isOwn ? t(`work.kind.${kind}`) : t(`work.there.${link}`, { hive: other }),
    details: listed([
      ...workText({ t, formats }).details(action),
      [fromApiaryId, toApiaryId]
        .flatMap(id => apiaryById.get(id ?? '')?.data.name ?? [])
        .join(' → '),
      isOwn &&
        other &&
        t('common.pair', {
          name: t(link === 'queen' ? 'work.queenHive' : 'work.otherHive'),
          value: other,
        }),
      emptied && t('common.pair', { name: t('work.emptied'), value: emptied }),
    ]),
  }
}

export function treatmentDetails(treatment: Treatment, { t, formats }: Wording): string {
  return listed([
    [...new Set([treatment.startAt, treatment.endAt])].map(day => formats.day(day)).join(' – '),
    treatment.dose,
    t('treatment.withdrawalThrough', { day: formats.day(withdrawalEndsAt(treatment)) }),
  ])
}
