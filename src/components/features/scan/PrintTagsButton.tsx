import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui'
import { activeHives, type ApiaryRecord } from '@/domain/yards'
import { useYards } from '@/hooks/useLogbook'
import { PrintTagsSheet } from './PrintTagsSheet'

export function PrintTagsButton({ apiary }: { apiary: ApiaryRecord }): ReactElement | null {
  const { t } = useTranslation()
  const hives = activeHives(useYards(), apiary.id)
  const [open, setOpen] = useState(false)
  if (hives.length === 0) return null
  return (
    <>
      <Button
        look="secondary"
        icon="qrcode"
        label={t('tags.print')}
        onPress={() => setOpen(true)}
      />
      {open && <PrintTagsSheet apiary={apiary} hives={hives} onClose={() => setOpen(false)} />}
    </>
  )
}
