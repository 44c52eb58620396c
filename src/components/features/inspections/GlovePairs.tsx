import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GloveButton } from '@/components/glove'
import { glove, space } from '@/constants/theme'

interface GlovePairsProps {
  label: string
  role: 'radio' | 'checkbox' | 'button'
  buttons: ComponentProps<typeof GloveButton>[]
}

/** Answers too wordy for one row, two abreast. */
export function GlovePairs({ label, role, buttons }: GlovePairsProps): ReactElement {
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {buttons.map(button => (
        <View key={button.label} style={styles.cell}>
          <GloveButton role={role} size={16} lines={2} style={styles.button} {...button} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: glove.gap },
  button: { paddingHorizontal: space.sm },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
})
