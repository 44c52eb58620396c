export { ResetPasswordPage as default } from '@/components/features/auth/ResetPasswordPage'
