import { z } from 'zod'
import { dayField } from '../records/fields'
import { taskLabelField } from '../records/supplies'

export const taskFormSchema = z.object({ label: taskLabelField })

export const winterDateFormSchema = z.object({ winterDate: dayField })
