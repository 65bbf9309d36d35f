export { SharePatientsScreen as default } from '@/backup/create/SharePatientsScreen';
