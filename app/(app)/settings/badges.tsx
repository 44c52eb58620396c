export { BadgesPage as default } from '@/components/features/badges/BadgesPage'
