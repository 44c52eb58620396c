import { memo, type ReactElement } from 'react'
import { AppText, Banner, Card } from '@/components/ui'
import { groupsOf } from '@/domain/lists/grouping'
import { compareNames } from '@/domain/lists/naturalOrder'
import { useTranslation } from '@/hooks/useTranslation'
import type { NewHive } from '@/services/import/importPlan'
import { Lines } from './Lines'
import { useCounted } from './useCounted'

const namesOf = (hives: readonly NewHive[]): string =>
  hives
    .map(({ name }) => name)
    .sort(compareNames)
    .join(', ')

export const NewHives = memo(function NewHives({
  hives,
}: {
  hives: readonly NewHive[]
}): ReactElement | null {
  const { t } = useTranslation()
  const counted = useCounted()
  if (hives.length === 0) return null
  return (
    <Card title={counted(t('import.newHives'), hives.length)}>
      <Lines
        items={groupsOf(hives, ({ apiary }) => apiary)}
        render={group => {
          const names = namesOf(group.filter(({ capped }) => capped))
          return [
            <AppText key="all">
              {t('common.pair', { name: group[0].apiary, value: namesOf(group) })}
            </AppText>,
            !!names && <Banner key="capped" tone="warning" text={t('import.capped', { names })} />,
          ]
        }}
      />
    </Card>
  )
})
