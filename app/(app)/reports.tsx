export { ReportsPage as default } from '@/components/features/reports/ReportsPage'
