export { SalesPage as default } from '@/components/features/sales/SalesPage'
