export { MorePage as default } from '@/components/features/more/MorePage'
