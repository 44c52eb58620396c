export { KeeperPage as default } from '@/components/features/settings/KeeperPage'
