import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, RoundButton, Row, Sheet } from '@/components/ui'
import { space } from '@/constants/theme'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { HiveStanding } from '../scores/HiveStanding'
import { HiveFacts } from './HiveFacts'

export function HiveCard({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const [explaining, setExplaining] = useState(false)
  return (
    <Card>
      <Row spread>
        <AppText variant="title">{t('score.title')}</AppText>
        <View style={styles.help}>
          <RoundButton icon="help" label={t('score.about')} onPress={() => setExplaining(true)} />
        </View>
      </Row>
      <HiveStanding hive={hive} />
      <HiveFacts hive={hive} />
      {explaining && (
        <Sheet title={t('score.about')} onClose={() => setExplaining(false)}>
          <AppText>{t('score.aboutParts')}</AppText>
          <AppText>{t('score.aboutFlags')}</AppText>
        </Sheet>
      )}
    </Card>
  )
}

// The button is taller than the title beside it.
const styles = StyleSheet.create({ help: { margin: -space.sm } })
