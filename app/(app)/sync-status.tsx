export { SyncStatusPage as default } from '@/components/features/sync/SyncStatusPage'
