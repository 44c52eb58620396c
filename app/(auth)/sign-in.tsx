import type { ReactElement } from 'react'
import { EntrancePage } from '@/components/features/auth/EntrancePage'

export default function SignIn(): ReactElement {
  return <EntrancePage entrance="sign-in" />
}
