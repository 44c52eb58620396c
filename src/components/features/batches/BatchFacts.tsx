import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import { Banner, Button, Card, Figure, Row } from '@/components/ui'
import { honeyTypesOf, type BatchContents, type NumberedBatch } from '@/domain/harvests/batches'
import { warningKey } from '@/domain/harvests/warnings'
import { useBuyersLink } from '@/hooks/useBuyersLink'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex } from '@/hooks/useLogbook'
import { SyncBadge } from '../sync/SyncBadge'
import { BuyersCode } from './BuyersCode'

const CODE_SIZE = 180

interface BatchFactsProps {
  batch: NumberedBatch
  contents: BatchContents
}

export function BatchFacts({ batch, contents }: BatchFactsProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { hiveById } = useHiveIndex()
  const { url, caution } = useBuyersLink(batch.issued)
  const { harvests, kg, warnings } = contents
  const hiveNameOf = (harvestId: string): string | undefined =>
    hiveById.get(harvests.find(({ id }) => id === harvestId)?.data.hiveId ?? '')?.data.name
  return (
    <>
      {warnings.map(warning => (
        <Banner
          key={warningKey(warning)}
          tone="bad"
          text={t('batch.warning', {
            hive: warning.hiveName || hiveNameOf(warning.harvestId),
            product: warning.product,
            day: formats.day(warning.at),
            end: formats.day(warning.withdrawalEndsAt),
          })}
        />
      ))}
      <Card>
        <Figure
          name={t('batch.honey')}
          detail={honeyTypesOf(harvests).join(', ')}
          value={formats.measure('weight', kg)}
        />
        <Figure name={t('batch.jarsFilled')} value={formats.number(batch.record.data.jarsFilled)} />
        <Row>
          <SyncBadge record={batch.record} />
        </Row>
      </Card>
      {url && (
        <Card>
          <View style={styles.code}>
            <BuyersCode url={url} size={CODE_SIZE} />
          </View>
          <Button look="link" label={t('batch.openPage')} onPress={() => Linking.openURL(url)} />
        </Card>
      )}
      {caution && <Banner tone={url ? 'warning' : 'info'} text={caution} />}
    </>
  )
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } })
