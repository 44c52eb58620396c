export { RemindersPage as default } from '@/components/features/reminders/RemindersPage'
