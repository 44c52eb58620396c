import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { Inspection } from '@/domain/records/inspection'
import { useFormats } from '@/hooks/useFormats'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { inspectionFacts } from '@/lib/inspectionFacts'

/** The hive's inspections so far, newest first. */
export type Earlier = readonly Inspection[]

interface LastTimeProps {
  earlier: Earlier
  fields: readonly (keyof Inspection)[]
}

/** What the latest inspection that answered any of these fields said. */
export function LastTime({ earlier, fields }: LastTimeProps): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const age = useAge()
  const last = earlier.find(data => fields.some(field => data[field] != null))
  if (!last) return null
  const facts = inspectionFacts(last, { t, formats })
  const value = fields.flatMap(field => facts[field]?.value ?? []).join(' / ')
  return value ? (
    <View style={styles.line}>
      <Icon name="history" size={18} color={colors.muted} style={styles.icon} />
      <AppText color={colors.muted} style={styles.text}>
        {t('common.pair', { name: `${t('inspection.lastTime')} (${age(last.at)})`, value })}
      </AppText>
    </View>
  ) : null
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs, marginVertical: -2 },
  icon: { marginTop: 1 },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
})
