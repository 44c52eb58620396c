export { SignInAgainPage as default } from '@/components/features/auth/SignInAgainPage'
