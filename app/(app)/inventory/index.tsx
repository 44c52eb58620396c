export { InventoryPage as default } from '@/components/features/inventory/InventoryPage'
