import { z } from 'zod'

export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email())
export const newPasswordField = z.string().min(8).max(200)

export const signInSchema = z.object({ email: emailField, password: z.string().min(1).max(200) })
export const signUpSchema = z.object({ email: emailField, password: newPasswordField })

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'pro']),
  proSource: z.enum(['monthly', 'yearly', 'lifetime']).nullable(),
  proExpiresAt: z.string().nullable(),
})

export const usageSchema = z.object({ month: z.string(), aiAnalyses: z.number() })

export const userSchema = entitlementSchema.extend({ id: z.string(), email: z.string() })

export const signedInSchema = z.object({ token: z.string(), user: userSchema })

export type Credentials = z.infer<typeof signInSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type Usage = z.infer<typeof usageSchema>
export type User = z.infer<typeof userSchema>
export type SignedIn = z.infer<typeof signedInSchema>
