import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { create } from 'zustand'
import { GloveButton, GloveRow, GloveText, useGloveWidth } from '@/components/glove'
import { Icon, Pressable } from '@/components/ui'
import { colors, fonts, glove, radii, space, tones } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useAnswerWords } from '@/hooks/useAnswerWords'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'
import { briefLayout, CHEVRON_SIZE } from './briefLayout'
import { useBrief } from './useBrief'

// What a 640 pt screen leaves, which is two targets one above the other.
const LEAST_HEIGHT = 138
const TICKS_ABREAST = 2.6
const LONGEST_TICK = 36
// The ticks give way before the warnings get smaller than this.
const SMALLEST_BESIDE_TICKS = 13
const SHOWN_IN_ROWS = { queen: null, eggsSeen: null, temperament: null, strength: null }

// Kept between showings, so that the brief is not drawn twice each time a panel closes.
const useBriefRoom = create<number>(() => LEAST_HEIGHT)

const listed = (parts: readonly (string | null)[]): string =>
  parts.map(part => (part ? `\u00A0· ${part}` : '')).join('')

function shortened(label: string): string {
  const letters = [...label]
  return letters.length > LONGEST_TICK
    ? `${letters
        .slice(0, LONGEST_TICK - 6)
        .join('')
        .trim()}…`
    : label
}

export function HiveBrief({
  hive,
  onOpen,
}: {
  hive: HiveRecord
  onOpen: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { visited, warnings, colony, note, ticks } = useBrief(hive)
  const { answers } = useQuickAnswers(hive.id)
  const wordsFor = useAnswerWords()
  const height = useBriefRoom()
  const fullWidth = useGloveWidth() - 2 * space.sm
  const tickWidth = useGloveWidth(TICKS_ABREAST)
  // What the panels hold is said here, so that nothing is saved unseen.
  const entered = listed(wordsFor({ ...answers, ...SHOWN_IN_ROWS }).map(({ text }) => text))

  function arrange(
    tickCount: number,
  ): ReturnType<typeof briefLayout> & { tickCount: number; alerts: string } {
    const total = ticks.length - tickCount
    const alerts = listed([...warnings, total > 0 ? t('quickLog.moreJobs', { total }) : null])
    const essential = visited + alerts
    const wanted = essential + entered + listed(colony)
    const width = fullWidth - (tickCount > 0 ? tickWidth + glove.gap : 0)
    const texts = { name: hive.data.name, essential, wanted, whole: wanted + listed([note]) }
    return { ...briefLayout(texts, width, height - space.xs), tickCount, alerts }
  }
  const beside = arrange(
    Math.min(ticks.length, Math.floor((height + glove.gap) / (glove.target + glove.gap))),
  )
  const layout = beside.textSize < SMALLEST_BESIDE_TICKS ? arrange(0) : beside

  return (
    <GloveRow
      style={styles.brief}
      onLayout={({ nativeEvent }) => useBriefRoom.setState(nativeEvent.layout.height || height)}
    >
      <View style={styles.card}>
        <Pressable
          role="button"
          aria-label={t('quickLog.lastVisits')}
          onPress={onOpen}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            styles.opener,
            pressed && styles.pressed,
          ]}
        />
        <View testID="brief-card" style={styles.words}>
          <View style={styles.heading}>
            <GloveText role="heading" size={layout.nameSize} lines={3} style={styles.name}>
              {hive.data.name}
            </GloveText>
            <Icon name="chevron-right" size={CHEVRON_SIZE} color={colors.ink} />
          </View>
          <GloveText
            testID="brief"
            size={layout.textSize}
            lines={layout.lines}
            adjustsFontSizeToFit={false}
            allowFontScaling={false}
          >
            {visited}
            <Text style={styles.warning}>{layout.alerts}</Text>
            <Text style={styles.entered}>{entered}</Text>
            {listed(colony)}
            <Text style={styles.note}>{listed([note])}</Text>
          </GloveText>
        </View>
      </View>
      {layout.tickCount > 0 && (
        <View style={[styles.ticks, { width: tickWidth }]}>
          {ticks.slice(0, layout.tickCount).map((tick, index) => (
            <GloveButton
              key={index}
              {...tick}
              abreast={TICKS_ABREAST}
              name={tick.label}
              label={shortened(tick.label)}
            />
          ))}
        </View>
      )}
    </GloveRow>
  )
}

const styles = StyleSheet.create({
  // Its height comes from the screen and not from the text, so no control moves between hives.
  brief: { flexGrow: 2, flexShrink: 1, flexBasis: LEAST_HEIGHT },
  card: { flex: 1 },
  opener: { borderRadius: radii.card, backgroundColor: colors.fill },
  pressed: { backgroundColor: tones.info.ground },
  words: { flex: 1, justifyContent: 'center', paddingHorizontal: space.sm, pointerEvents: 'none' },
  heading: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  name: { flex: 1 },
  warning: { color: tones.bad.text },
  entered: { color: colors.primaryDeep },
  note: { fontFamily: fonts.medium },
  ticks: { gap: glove.gap },
})
