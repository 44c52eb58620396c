export { ApiariesPage as default } from '@/components/features/apiaries/ApiariesPage'
