export { SettingsPage as default } from '@/components/features/settings/SettingsPage'
