import type { ReactElement } from 'react'
import { AppText, Banner, Button, Sheet } from '@/components/ui'
import { awaitsPublishing, publicWords } from '@/domain/labels/published'
import type { RecordOf } from '@/domain/records/record'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { publishedLabel } from '@/services/writes/labelWrites'
import { notifyFailure } from '@/stores/noticeStore'

interface PublishPromptProps {
  label: RecordOf<'label'>
  keeperName: string
  /** Set once the print dialog has closed. */
  isAsking: boolean
  onAnswer: () => void
}

/**
 * No print dialog or share sheet tells whether it was cancelled, so the keeper is asked. With no
 * yes, as when the app is closed meanwhile, the offer stands as a banner.
 */
export function PublishPrompt(props: PublishPromptProps): ReactElement | null {
  const { label, keeperName, isAsking, onAnswer } = props
  const { t } = useTranslation()
  const save = useSave()
  if (!awaitsPublishing(label.data, keeperName)) return null

  const details = publicWords(label.data, keeperName).filter(Boolean).join(' · ')
  function publish(): void {
    save([publishedLabel(label)]).catch(notifyFailure)
    onAnswer()
  }
  if (!isAsking) {
    return (
      <Banner tone="info" text={t('label.unpublished', { details })}>
        <Button look="secondary" label={t('label.publish')} onPress={publish} />
      </Banner>
    )
  }
  const footer = (
    <>
      <Button label={t('label.printed')} onPress={publish} />
      <Button look="secondary" label={t('label.notPrinted')} onPress={onAnswer} />
    </>
  )
  return (
    <Sheet title={t('label.printedTitle')} onClose={onAnswer} footer={footer}>
      <AppText>{t('label.printedText', { details })}</AppText>
    </Sheet>
  )
}
