import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Row } from './Row'

interface FigureProps {
  name: string
  detail?: string
  value: string
}

/** A name with its amount at the right. */
export function Figure({ name, detail, value }: FigureProps): ReactElement {
  return (
    <Row spread>
      <View style={styles.name}>
        <AppText>{name}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      <AppText variant="title">{value}</AppText>
    </Row>
  )
}

const styles = StyleSheet.create({ name: { flex: 1 } })
