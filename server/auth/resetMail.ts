import { createTransport } from 'nodemailer'
import { z } from 'zod'
import type { Texts } from '@/locales/texts'
import { readSettings, type Environment } from '../config'

// Under the app's own deadline, so that it hears why no mail came.
const DEADLINE_MS = 8000

const mailSettings = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().includes('@').optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, 'SMTP_URL needs MAIL_FROM')

type SendCode = (to: string, code: string, texts: Texts) => Promise<void>

/** Null unless the operator has named a mail server. */
export function openResetMail(environment: Environment): SendCode | null {
  const { SMTP_URL, MAIL_FROM } = readSettings(mailSettings, environment)
  if (!SMTP_URL) return null
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: DEADLINE_MS,
    greetingTimeout: DEADLINE_MS,
    socketTimeout: DEADLINE_MS,
  })
  return async (to, code, { resetMail: { subject, text } }) => {
    await transport.sendMail({ from: MAIL_FROM, to, subject, text: text.replace('{{code}}', code) })
  }
}
