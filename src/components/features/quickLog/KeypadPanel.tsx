import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveChoice, GloveRow, GloveText, Keypad } from '@/components/glove'
import { tones } from '@/constants/theme'
import { MITE_ALERT_PER_100, mitesPer100 } from '@/domain/inspection/score'
import { hasTooManyMites } from '@/domain/quickLog/answers'
import { afterKey, type Key } from '@/domain/quickLog/keypad'
import { DEFAULT_SAMPLE_BEES, inspectionSchema } from '@/domain/records/inspection'
import { COUNT_NAMES } from '@/hooks/useAnswerWords'
import { useFormats } from '@/hooks/useFormats'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import { useTranslation } from '@/hooks/useTranslation'
import type { Count, PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'

const SAMPLE_SIZES = [100, 200, 300, 400, 500]

export function KeypadPanel({ hive, panel, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { answers, give } = useQuickAnswers(hive.id)
  const count = panel as Count
  const value = answers[count] ?? null
  const sampled = count === 'miteCount'
  const sampleBees = answers.sampleBees ?? DEFAULT_SAMPLE_BEES
  const impossible = sampled && hasTooManyMites(answers)
  const per100 = mitesPer100(answers)

  function press(key: Key): void {
    const typed = afterKey(value, key)
    // A key that would pass the count's limit does nothing.
    if (!inspectionSchema.shape[count].safeParse(typed).success) return
    give({ [count]: typed, ...(sampled && { sampleBees }) })
  }
  const done = (
    <GloveButton filled abreast={3} label={t('common.done')} onPress={() => show('exceptions')} />
  )

  return (
    <>
      <PanelTitle>{hive.data.name}</PanelTitle>
      <View aria-live="polite" style={styles.reading}>
        <GloveText size={28} lines={2} style={styles.centred}>
          {t('common.pair', {
            name: t(COUNT_NAMES[count]),
            value: value === null ? '—' : formats.number(value),
          })}
        </GloveText>
        {impossible && (
          <GloveText role="alert" size={16} lines={3} color={tones.bad.text} style={styles.centred}>
            {t('invalid.tooManyMites')}
          </GloveText>
        )}
        {sampled && !impossible && (
          <GloveText
            size={18}
            color={(per100 ?? 0) >= MITE_ALERT_PER_100 ? tones.bad.text : undefined}
          >
            {per100 === null
              ? t('common.notChecked')
              : t('mites.per100', { value: formats.number(per100, 2) })}
          </GloveText>
        )}
      </View>
      {sampled && (
        <GloveChoice
          label={t('mites.sample')}
          options={SAMPLE_SIZES.map(size => ({ value: size, label: String(size) }))}
          value={sampleBees}
          onChange={size => give({ sampleBees: size })}
        />
      )}
      <Keypad onKey={press} inPlaceOfHalf={sampled && done} />
      {!sampled && <GloveRow>{done}</GloveRow>}
    </>
  )
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center' },
})
