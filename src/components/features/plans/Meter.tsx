import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Pill, Row } from '@/components/ui'
import { colors, radii, space } from '@/constants/theme'
import { isNearCap, PLANS, type Cap } from '@/domain/billing/plans'
import { useFormats } from '@/hooks/useFormats'
import { useCapUsed, usePlan } from '@/hooks/usePlan'
import { useTranslation } from '@/hooks/useTranslation'

export function Meter({ cap }: { cap: Cap }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const plan = usePlan()
  const used = useCapUsed(cap)
  const limit = PLANS[plan][cap]
  const near = isNearCap(plan, cap, used)
  const label = t(`plan.meter.${cap}`)
  const capped = Number.isFinite(limit)
  const count = formats.number(used)
  const reading = capped ? t('plan.meter.reading', { used: count, limit }) : count
  return (
    <View style={styles.meter}>
      <Row spread>
        <AppText style={styles.label}>{label}</AppText>
        <Pill
          label={reading}
          tone={near ? 'warning' : 'neutral'}
          icon={near ? 'alert-outline' : undefined}
        />
      </Row>
      {capped && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={limit}
          aria-valuenow={Math.min(used, limit)}
          aria-valuetext={reading}
          style={styles.track}
        >
          <View
            style={[
              near ? styles.amber : styles.blue,
              { width: `${Math.min(used / limit, 1) * 100}%` },
            ]}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
  label: { flex: 1 },
  blue: { backgroundColor: colors.primary },
  amber: { backgroundColor: colors.amber },
  track: {
    flexDirection: 'row',
    height: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
})
