export { HarvestsPage as default } from '@/components/features/harvests/HarvestsPage'
