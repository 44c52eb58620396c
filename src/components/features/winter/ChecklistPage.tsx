import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button, Card, Page, PageScroll } from '@/components/ui'
import type { WinterTask } from '@/domain/winter/checklist'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { useWinter } from '@/hooks/useWinter'
import { restoredRecord } from '@/services/writes/recordWrites'
import { toggledTask } from '@/services/writes/winterWrites'
import { notifyFailure } from '@/stores/noticeStore'
import { TaskRow } from './TaskRow'
import { WinterGate } from './WinterGate'
import { WinterStanding } from './WinterStanding'

export function ChecklistPage({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { mayUsePro } = usePlanGate()
  const { partition, winterOf } = useWinter()
  const winter = winterOf(apiary)

  function toggle(task: WinterTask): void {
    // A lapsed plan can still change what it recorded this season.
    if (task.record?.data.season !== winter.season && !mayUsePro('winter')) return
    save([toggledTask(task, winter)]).catch(notifyFailure)
  }

  function edit({ id, record }: WinterTask): void {
    if (record || mayUsePro('winter')) router.push(`/winter/${apiary.id}/task?taskId=${id}`)
  }

  function add(): void {
    if (mayUsePro('winter')) router.push(`/winter/${apiary.id}/task`)
  }

  function changeDate(): void {
    if (apiary.data.winterDate || mayUsePro('winter')) router.push(`/winter/${apiary.id}/date`)
  }

  function restore(): void {
    save(winter.removed.map(restoredRecord)).catch(notifyFailure)
  }

  return (
    <Page title={apiary.data.name} parent="/winter">
      <WinterGate partition={partition}>
        <PageScroll>
          <Card title={t('more.winter')}>
            <WinterStanding winter={winter} />
            <Button look="secondary" label={t('winter.changeDate')} onPress={changeDate} />
          </Card>
          {winter.tasks.map(task => (
            <TaskRow key={task.id} task={task} onToggle={toggle} onEdit={edit} />
          ))}
          <Button icon="plus" label={t('winter.addTask')} onPress={add} />
          {winter.removed.length > 0 && (
            <Button look="link" label={t('winter.restore')} onPress={restore} />
          )}
        </PageScroll>
      </WinterGate>
    </Page>
  )
}
