import { z } from 'zod'
import { taskLabelField } from '../records/supplies'
import { typedDayWithin } from '../typing/formFields'

export const taskFormSchema = z.object({ label: taskLabelField })

export const winterDateFormSchema = z.object({ winterDate: typedDayWithin(2) })
