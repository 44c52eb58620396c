export { SalePage as default } from '@/components/features/sales/SalePage'
