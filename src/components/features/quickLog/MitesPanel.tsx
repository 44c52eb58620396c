import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveChoice, GloveRow, GloveText } from '@/components/glove'
import { tones } from '@/constants/theme'
import { MITE_ALERT_PER_100, mitesPer100 } from '@/domain/inspection/score'
import { afterKey } from '@/domain/quickLog/keypad'
import { DEFAULT_SAMPLE_BEES } from '@/domain/records/inspection'
import { useFormats } from '@/hooks/useFormats'
import { useQuickAnswers } from '@/hooks/useQuickAnswers'
import type { PanelProps } from './panels'
import { PanelTitle } from './PanelTitle'

const SAMPLE_SIZES = [100, 200, 300, 400, 500]
const KEY_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
]

export function MitesPanel({ hive, show }: PanelProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { answers, give } = useQuickAnswers(hive.id)
  const { miteCount, sampleBees = DEFAULT_SAMPLE_BEES } = answers
  const per100 = mitesPer100(answers)
  const press = (key: number | 'erase'): void =>
    give({ miteCount: afterKey(miteCount, key), sampleBees })
  const digitKey = (digit: number): ReactElement => (
    <GloveButton key={digit} size={28} label={String(digit)} onPress={() => press(digit)} />
  )
  return (
    <>
      <PanelTitle>{hive.data.name}</PanelTitle>
      <View aria-live="polite" style={styles.reading}>
        <GloveText size={28}>
          {t('common.pair', { name: t('glove.mites'), value: miteCount ?? '—' })}
        </GloveText>
        <GloveText
          size={18}
          color={(per100 ?? 0) >= MITE_ALERT_PER_100 ? tones.bad.text : undefined}
        >
          {per100 === null
            ? t('common.notChecked')
            : t('mites.per100', { value: formats.number(per100, 2) })}
        </GloveText>
      </View>
      <GloveChoice
        label={t('mites.sample')}
        options={SAMPLE_SIZES.map(value => ({ value, label: String(value) }))}
        value={sampleBees}
        onChange={size => give({ sampleBees: size })}
      />
      {KEY_ROWS.map(digits => (
        <GloveRow key={digits[0]} style={styles.keys}>
          {digits.map(digitKey)}
        </GloveRow>
      ))}
      <GloveRow style={styles.keys}>
        <GloveButton
          icon="backspace-outline"
          label={t('mites.erase')}
          onPress={() => press('erase')}
        />
        {digitKey(0)}
        <GloveButton filled label={t('common.done')} onPress={() => show('exceptions')} />
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  keys: { flexGrow: 1 },
})
