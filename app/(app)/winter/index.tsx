export { WinterPage as default } from '@/components/features/winter/WinterPage'
