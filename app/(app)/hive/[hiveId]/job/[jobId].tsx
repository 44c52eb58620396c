export { JobPage as default } from '@/components/features/work/JobPage'
