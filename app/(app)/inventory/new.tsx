export { ItemFormPage as default } from '@/components/features/inventory/ItemFormPage'
