export { MedicinesPage as default } from '@/components/features/medicines/MedicinesPage'
