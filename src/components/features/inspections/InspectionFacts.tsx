import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText, Card, Row } from '@/components/ui'
import { colors } from '@/constants/theme'
import type { Inspection } from '@/domain/records/inspection'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { inspectionFacts } from '@/lib/inspectionFacts'

export function InspectionFacts({ data }: { data: Inspection }): ReactElement {
  const facts = inspectionFacts(data, { t: useTranslation().t, formats: useFormats() })
  return (
    <Card>
      {Object.values(facts).map(({ name, value }) => (
        <Row key={name} spread>
          <AppText color={colors.muted} style={styles.label}>
            {name}
          </AppText>
          <AppText style={styles.value}>{value}</AppText>
        </Row>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
})
