export { ChooseHivePage as default } from '@/components/features/harvests/ChooseHivePage'
