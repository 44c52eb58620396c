export { ChangePasswordPage as default } from '@/components/features/account/ChangePasswordPage'
