export { MainTabs as default } from '@/components/features/shell/MainTabs'
