import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui'
import { glove, tones } from '@/constants/theme'
import { GloveButton, type GloveButtonProps } from './GloveButton'
import { GloveRow } from './GloveRow'
import { GloveText } from './GloveText'
import { useGloveWidth } from './useGloveWidth'

const HEADING_HEIGHT = 22

type GloveOption<T> = { value: T } & Pick<
  GloveButtonProps,
  'label' | 'name' | 'caption' | 'previous' | 'size' | 'lines' | 'blank'
>

export interface GloveChoiceProps<T> {
  label: string
  options: readonly GloveOption<T>[]
  value: T | null | undefined
  onChange: (value: T) => void
  /** Points at the row. */
  problem?: string
  /** A checkbox at the end of the row, which can go with any of its answers. */
  extra?: GloveButtonProps
}

/** A labelled row of answers. It grows with the screen, and never with what it shows. */
export function GloveChoice<T>(props: GloveChoiceProps<T>): ReactElement {
  const { label, options, value, onChange, problem, extra } = props
  const abreast = options.length + (extra ? 1 : 0)
  const width = useGloveWidth(abreast)
  return (
    <View style={styles.choice}>
      <View style={styles.heading}>
        <GloveText size={16} style={styles.label}>
          {label}
        </GloveText>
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
      <GloveRow style={styles.options}>
        <GloveRow role="radiogroup" aria-label={label} style={styles.options}>
          {options.map(({ value: own, ...option }) => (
            <GloveButton
              key={String(own)}
              role="radio"
              abreast={abreast}
              checked={own === value}
              invalid={!!problem}
              onPress={() => onChange(own)}
              {...option}
            />
          ))}
        </GloveRow>
        {extra && (
          <GloveButton
            role="checkbox"
            share={0}
            abreast={abreast}
            invalid={!!problem}
            style={{ width }}
            {...extra}
          />
        )}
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
