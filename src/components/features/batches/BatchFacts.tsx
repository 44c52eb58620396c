import type { ReactElement } from 'react'
import { Linking, StyleSheet, View } from 'react-native'
import { Banner, Button, Card, Figure, Row } from '@/components/ui'
import { honeyTypesOf, type BatchContents, type NumberedBatch } from '@/domain/harvests/batches'
import { useBuyersLink } from '@/hooks/useBuyersLink'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { SyncBadge } from '../sync/SyncBadge'
import { BatchNotices } from './BatchNotices'
import { BuyersCode } from './BuyersCode'

const CODE_SIZE = 180

interface BatchFactsProps {
  batch: NumberedBatch
  contents: BatchContents
}

export function BatchFacts({ batch, contents }: BatchFactsProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { url, caution } = useBuyersLink(batch.issued)
  const { harvests, kg } = contents
  return (
    <>
      <BatchNotices batch={batch} />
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
