import en from './en.json'
import account from './parts/account.json'
import attachments from './parts/attachments.json'
import harvests from './parts/harvests.json'
import inspections from './parts/inspections.json'
import plans from './parts/plans.json'
import sync from './parts/sync.json'
import treatments from './parts/treatments.json'
import yard from './parts/yard.json'

const parts = [en, account, attachments, harvests, inspections, plans, sync, treatments, yard]

const merged: Record<string, unknown> = {}
for (const [group, texts] of parts.flatMap(part => Object.entries<unknown>(part))) {
  merged[group] =
    typeof texts === 'string' ? texts : { ...(merged[group] as object), ...(texts as object) }
}

export const english = merged as typeof en &
  typeof account &
  typeof attachments &
  typeof harvests &
  typeof inspections &
  typeof plans &
  typeof sync &
  typeof treatments &
  typeof yard
