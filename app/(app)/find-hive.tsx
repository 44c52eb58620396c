export { SearchPage as default } from '@/components/features/search/SearchPage'
