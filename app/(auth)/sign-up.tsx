import type { ReactElement } from 'react'
import { EntrancePage } from '@/components/features/auth/EntrancePage'

export default function SignUp(): ReactElement {
  return <EntrancePage entrance="sign-up" />
}
