import { useState, type ReactElement } from 'react'
import { AppText, Banner, Button, Options, Sheet } from '@/components/ui'
import { sortByName } from '@/domain/lists/naturalOrder'
import { tagSheets, type TagSheet } from '@/domain/tags/tagSheets'
import type { ApiaryRecord, HiveRecord } from '@/domain/hives/hiveIndex'
import { useAttempt } from '@/hooks/useAttempt'
import { useSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { sharePdf } from '@/services/device/documents'
import { paced } from '@/services/pacing'

interface PrintTagsSheetProps {
  apiary: ApiaryRecord
  hives: readonly HiveRecord[]
  onClose: () => void
}

export function PrintTagsSheet({ apiary, hives, onClose }: PrintTagsSheetProps): ReactElement {
  const { t, language } = useTranslation()
  const { units } = useSettings()
  const [sheet, setSheet] = useState<TagSheet>(units === 'imperial' ? '5163' : 'L7165')
  const { attempt, busy, failure } = useAttempt()

  async function print(): Promise<void> {
    const apiaryName = apiary.data.name
    const title = t('tags.fileName', { apiary: apiaryName })
    const steps = tagSheets(sheet, sortByName(hives), { apiaryName, title, language })
    await sharePdf(await paced(steps))
    onClose()
  }

  return (
    <Sheet title={t('tags.print')} onClose={onClose}>
      <AppText>{t('tags.help')}</AppText>
      <Options<TagSheet>
        label={t('tags.paper')}
        value={sheet}
        onChange={setSheet}
        options={[
          { value: 'L7165', label: t('tags.a4') },
          { value: '5163', label: t('tags.letter') },
        ]}
      />
      {failure && <Banner tone="bad" text={t('tags.failed')} />}
      <Button
        label={t('tags.make', { count: hives.length })}
        busy={busy}
        onPress={() => attempt(print)}
      />
    </Sheet>
  )
}
