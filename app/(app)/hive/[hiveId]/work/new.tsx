export { HiveWorkPage as default } from '@/components/features/work/HiveWorkPage'
