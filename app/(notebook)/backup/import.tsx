export { ImportScreen as default } from '@/backup/import/ImportScreen';
