import { router, type Href } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { MenuRow, RoundButton, Sheet } from '@/components/ui'
import { activeHives, type ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { PrintTagsSheet } from '../scan/PrintTagsSheet'

export function ApiaryMenu({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const hiveIndex = useHiveIndex()
  const hives = activeHives(hiveIndex, apiary.id)
  const [open, setOpen] = useState<'menu' | 'tags' | null>(null)
  const close = (): void => setOpen(null)
  function go(href: Href): void {
    close()
    router.push(href)
  }
  return (
    <>
      <RoundButton icon="dots-vertical" label={t('apiary.menu')} onPress={() => setOpen('menu')} />
      {open && (
        <Sheet title={apiary.data.name} onClose={close}>
          <MenuRow
            icon="pencil-outline"
            label={t('apiary.edit')}
            onPress={() => go(`/apiary/${apiary.id}/edit`)}
          />
          {hives.length > 0 && hiveIndex.apiaries.length > 1 && (
            <MenuRow
              icon="truck-outline"
              label={t('apiaryDetail.move')}
              onPress={() => go(`/apiary/${apiary.id}/move`)}
            />
          )}
          {hives.length > 0 && (
            <MenuRow icon="qrcode" label={t('tags.print')} onPress={() => setOpen('tags')} />
          )}
          {/* Inside the menu, since iOS shows no sheet while another is still closing. */}
          {open === 'tags' && <PrintTagsSheet apiary={apiary} hives={hives} onClose={close} />}
        </Sheet>
      )}
    </>
  )
}
