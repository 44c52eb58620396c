export { HealthPage as default } from '@/components/features/health/HealthPage'
