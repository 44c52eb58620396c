import type { ReactElement } from 'react'
import { GloveButton, type GloveButtonProps } from '@/components/glove'
import { useTranslation } from '@/hooks/useTranslation'

// The most letters that fit half of a small phone's width at full size.
const LONGEST_AT_FULL_SIZE = 9

export function SaveButton(props: Pick<GloveButtonProps, 'share' | 'onPress'>): ReactElement {
  const label = useTranslation().t('common.save')
  const size = label.length > LONGEST_AT_FULL_SIZE ? 23 : 26
  return <GloveButton filled size={size} label={label} {...props} />
}
