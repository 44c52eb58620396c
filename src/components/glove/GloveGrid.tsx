import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { glove } from '@/constants/theme'
import { GloveButton, type GloveButtonProps } from './GloveButton'
import { GloveRow } from './GloveRow'

interface GloveGridProps extends Pick<ViewProps, 'onLayout'> {
  buttons: readonly GloveButtonProps[]
  columns: number
  rows?: number
}

/** Equal targets that fill the room left on the screen. */
export function GloveGrid(props: GloveGridProps): ReactElement {
  const { buttons, columns, onLayout } = props
  const rows = props.rows ?? Math.ceil(buttons.length / columns)

  function cell(index: number): ReactElement {
    const button = buttons[index]
    if (!button) return <View key={index} style={styles.gap} />
    return <GloveButton key={index} abreast={columns} {...button} />
  }

  return (
    <View style={styles.grid} onLayout={onLayout}>
      {Array.from({ length: rows }, (_, row) => (
        <GloveRow key={row} style={styles.row}>
          {Array.from({ length: columns }, (_, column) => cell(row * columns + column))}
        </GloveRow>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // It takes the spare height ahead of any row of answers beside it.
  grid: { flex: 100, gap: glove.gap },
  row: { flex: 1 },
  // A button's border counts toward its flex basis, so an empty cell needs the same.
  gap: { flex: 1, padding: glove.border },
})
