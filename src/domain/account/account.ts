import { z } from 'zod'

export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email())
const newPasswordField = z.string().min(8).max(200)

const passwordField = z.string().min(1).max(200)

export const RESET_CODE_DIGITS = 10

// A code is shown in groups, and is typed or pasted with spaces and dashes.
const resetCodeField = z
  .string()
  .max(100)
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine(code => code.length === RESET_CODE_DIGITS && /^\d+$/.test(code), {
    params: { key: 'resetCode' },
  })

export const signInSchema = z.object({ email: emailField, password: passwordField })
export const signUpSchema = z.object({ email: emailField, password: newPasswordField })
export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
})
export const accountDeletionSchema = z.object({ password: passwordField })
export const accountStatusSchema = z.object({ exists: z.boolean(), wasDeleted: z.boolean() })
export const codeRequestSchema = z.object({
  email: emailField,
  /** Set if the keeper chose it on this device. It outranks the account's, which may be older. */
  language: z.string().max(35).optional(),
})
export const passwordResetSchema = z.object({
  email: emailField,
  code: resetCodeField,
  newPassword: newPasswordField,
})

/** How the code reaches the user: by mail, or from the person who runs the server. */
export const codeDeliverySchema = z.object({ delivery: z.enum(['email', 'operator']) })

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'pro']),
  proSource: z.enum(['monthly', 'yearly', 'lifetime']).nullable(),
  proExpiresAt: z.string().nullable(),
})

export const usageSchema = z.object({ month: z.string(), aiAnalyses: z.number() })

const userSchema = entitlementSchema.extend({ id: z.string(), email: z.string() })

export const signedInSchema = z.object({ token: z.string(), user: userSchema })

export const accountDataSchema = z.object({
  formatVersion: z.number(),
  exportedAt: z.string(),
  user: userSchema.extend({ createdAt: z.string() }),
  usage: usageSchema,
  /** As they travel in a sync, deleted ones included. */
  records: z.array(z.unknown()),
  /** Versions that were edited since, or lost to another device's edit. */
  olderVersions: z.array(z.unknown()),
})

export type AccountData = z.infer<typeof accountDataSchema>
export type AccountStatus = z.infer<typeof accountStatusSchema>
export type CodeDelivery = z.infer<typeof codeDeliverySchema>
export type PasswordChange = z.infer<typeof passwordChangeSchema>
export type PasswordReset = z.infer<typeof passwordResetSchema>
export type Credentials = z.infer<typeof signInSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type Usage = z.infer<typeof usageSchema>
export type User = z.infer<typeof userSchema>
export type SignedIn = z.infer<typeof signedInSchema>
