import type { ReactElement } from 'react'
import { Linking, StyleSheet } from 'react-native'
import { AppText, Banner, Button, Icon, Row, Sheet } from '@/components/ui'
import { LEGAL_LINKS } from '@/constants/legalLinks'
import { colors } from '@/constants/theme'
import { PAID_FEATURES, PLANS } from '@/domain/billing/plans'
import { useTranslation } from '@/hooks/useTranslation'
import { closeUpgrade, type UpgradeReason } from '@/stores/planStore'
import { Offers } from './Offers'

function Reason({ reason }: { reason: Exclude<UpgradeReason, 'offer'> }): ReactElement {
  const { t } = useTranslation()
  const text =
    reason === 'apiaries' || reason === 'hives'
      ? t(`plan.cap.${reason}`, { count: PLANS.free[reason] })
      : t('plan.paidOnly', { feature: t(`plan.feature.${reason}`) })
  return <Banner tone="warning" text={text} />
}

export function UpgradeSheet({ reason }: { reason: UpgradeReason }): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={t('plan.upgrade')} onClose={closeUpgrade}>
      {reason !== 'offer' && <Reason reason={reason} />}
      {(['noCaps', ...PAID_FEATURES] as const).map(feature => (
        <Row key={feature} spread>
          <Icon name="check" size={18} color={colors.primary} />
          <AppText style={styles.feature}>{t(`plan.feature.${feature}`)}</AppText>
        </Row>
      ))}
      <Offers />
      {(['terms', 'privacy'] as const).map(page => {
        const url = LEGAL_LINKS[page]
        return url ? (
          <Button
            key={page}
            look="link"
            label={t(`billing.link.${page}`)}
            onPress={() => Linking.openURL(url)}
          />
        ) : null
      })}
    </Sheet>
  )
}

const styles = StyleSheet.create({ feature: { flex: 1 } })
