export { LazyImportPage as default } from '@/components/features/import/LazyImportPage'
