export { ScanPage as default } from '@/components/features/scan/ScanPage'
