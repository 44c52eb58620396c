export { PurchaseFormPage as default } from '@/components/features/medicines/PurchaseFormPage'
