import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui'
import { colors, glove, tones } from '@/constants/theme'
import { GloveButton, type GloveButtonProps } from './GloveButton'
import { GloveRow } from './GloveRow'
import { GloveText } from './GloveText'

const HEADING_HEIGHT = 22

type GloveOption<T> = { value: T } & Pick<
  GloveButtonProps,
  'label' | 'name' | 'caption' | 'previous' | 'size' | 'lines'
>

export interface GloveChoiceProps<T> {
  label: string
  options: readonly GloveOption<T>[]
  value: T | null | undefined
  onChange: (value: T) => void
  /** Points at the row. */
  problem?: string
  /** An answer given elsewhere that bears on this row. */
  note?: string
}

/** A labelled row of answers. It grows with the screen, and never with what it shows. */
export function GloveChoice<T>(props: GloveChoiceProps<T>): ReactElement {
  const { label, options, value, onChange, problem, note } = props
  return (
    <View style={styles.choice}>
      <View style={styles.heading}>
        <GloveText size={16} style={styles.label}>
          {label}
        </GloveText>
        {note && (
          <GloveText size={16} color={colors.primaryDeep}>
            {note}
          </GloveText>
        )}
        {problem && (
          <>
            <GloveText
              role="alert"
              aria-label={`${label}: ${problem}`}
              size={16}
              color={tones.bad.text}
            >
              {problem}
            </GloveText>
            <Icon name="arrow-down-bold" size={20} color={tones.bad.text} />
          </>
        )}
      </View>
      <GloveRow role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ value: own, ...option }) => (
          <GloveButton
            key={String(own)}
            role="radio"
            checked={own === value}
            invalid={!!problem}
            onPress={() => onChange(own)}
            {...option}
          />
        ))}
      </GloveRow>
    </View>
  )
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: HEADING_HEIGHT + glove.target,
    maxHeight: HEADING_HEIGHT + glove.target * 1.75,
  },
  heading: { height: HEADING_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  options: { flex: 1 },
})
