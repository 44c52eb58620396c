import { useState, type ReactElement } from 'react'
import { Button } from '@/components/ui'
import type { ApiaryRecord, HiveRecord } from '@/domain/hives/hiveIndex'
import { useTranslation } from '@/hooks/useTranslation'
import { PrintTagsSheet } from './PrintTagsSheet'

interface PrintTagsButtonProps {
  apiary: ApiaryRecord
  hives: readonly HiveRecord[]
}

export function PrintTagsButton(tags: PrintTagsButtonProps): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        look="secondary"
        icon="qrcode"
        label={t('tags.print')}
        onPress={() => setOpen(true)}
      />
      {open && <PrintTagsSheet {...tags} onClose={() => setOpen(false)} />}
    </>
  )
}
