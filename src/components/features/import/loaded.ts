// One entry for all that loads late. Two would have Metro put what they share in the first load.
export { packDownload } from '@/services/import/packDownload'
export { ImportPage } from './ImportPage'
