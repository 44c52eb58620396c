import { z } from 'zod'
import { idField, instantField } from './fields'

/** Its id is its code, so two phones that both earn it make one record. */
export const badgeSchema = z.object({ code: idField, earnedAt: instantField })
