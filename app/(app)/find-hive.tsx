export { FindHivePage as default } from '@/components/features/hives/FindHivePage'
