import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { GloveText } from '@/components/glove'
import { fonts, tones } from '@/constants/theme'
import { dayOf } from '@/domain/time/days'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useFormats } from '@/hooks/useFormats'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useQuickLog } from '@/hooks/useQuickLog'
import { useAge, useToday } from '@/hooks/useToday'
import { useTreatmentNote } from '@/hooks/useTreatmentNote'

/** As large as fits 344 pt: one line for a short name, and three for the longest. */
function nameSize({ length }: string): number {
  if (length <= 9) return 52
  if (length <= 14) return 36
  return length <= 26 ? 28 : 22
}

export function HiveBrief({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const age = useAge()
  const today = useToday()
  const formats = useFormats()
  const summary = useHiveSummary(hive.id)
  const oldDraftAt = useQuickLog(({ drafts }) => {
    const touchedAt = drafts[hive.id]?.touchedAt
    return touchedAt && dayOf(touchedAt) < today ? touchedAt : null
  })
  const logged = useQuickLog(
    ({ round, screen }) => !!screen && 'apiaryId' in screen && !!round?.done.includes(hive.id),
  )
  const treatment = useTreatmentNote(hive.id)
  const warnings = [
    ...(logged ? [t('round.alreadyLogged')] : []),
    ...(oldDraftAt ? [t('quickLog.oldDraft', { day: formats.day(dayOf(oldDraftAt)) })] : []),
    ...(summary?.flags ?? []).map(flag => t(`flag.${flag}`)),
    ...(treatment ? [treatment] : []),
  ]
  return (
    <View style={styles.brief}>
      <GloveText role="heading" size={nameSize(hive.data.name)} lines={3} style={styles.name}>
        {hive.data.name}
      </GloveText>
      {/* The note comes last, so that only it is ever cut short. */}
      <GloveText
        testID="brief"
        size={16}
        lines={warnings.length > 3 ? 3 : 2}
        adjustsFontSizeToFit={false}
      >
        {summary?.latest ? age(summary.latest.at) : t('age.never')}
        <Text style={styles.warning}>{warnings.map(warning => ` · ${warning}`).join('')}</Text>
        {summary?.lastNote ? (
          <Text style={styles.note}>{` · ${summary.lastNote.text}`}</Text>
        ) : null}
      </GloveText>
    </View>
  )
}

const styles = StyleSheet.create({
  // Its height comes from the screen and not from the text, so no control moves between hives.
  brief: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minHeight: 0, justifyContent: 'center' },
  name: { flexShrink: 1 },
  warning: { color: tones.bad.text },
  note: { fontFamily: fonts.medium },
})
