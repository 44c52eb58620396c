export { ApiaryFormPage as default } from '@/components/features/apiaries/ApiaryFormPage'
