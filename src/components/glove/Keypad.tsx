import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { Key } from '@/domain/quickLog/keypad'
import { useTranslation } from '@/hooks/useTranslation'
import { GloveButton } from './GloveButton'
import { GloveRow } from './GloveRow'

const KEY_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
]

interface KeypadProps {
  onKey: (key: Key) => void
  /** For a whole number: what takes the place of the ½ key. */
  inPlaceOfHalf?: ReactElement | false
}

/** Four rows, which share their parent's gap and spare height. */
export function Keypad({ onKey, inPlaceOfHalf }: KeypadProps): ReactElement {
  const { t } = useTranslation()
  const digitKey = (digit: number): ReactElement => (
    <GloveButton
      debounced
      key={digit}
      size={28}
      label={String(digit)}
      onPress={() => onKey(digit)}
    />
  )
  return (
    <>
      {KEY_ROWS.map(digits => (
        <GloveRow key={digits[0]} style={styles.keys}>
          {digits.map(digitKey)}
        </GloveRow>
      ))}
      <GloveRow style={styles.keys}>
        <GloveButton
          debounced
          icon="backspace-outline"
          label={t('mites.erase')}
          onPress={() => onKey('erase')}
        />
        {digitKey(0)}
        {inPlaceOfHalf || (
          <GloveButton
            debounced
            size={28}
            label="½"
            name={t('quickLog.half')}
            onPress={() => onKey('half')}
          />
        )}
      </GloveRow>
    </>
  )
}

const styles = StyleSheet.create({ keys: { flexGrow: 1 } })
