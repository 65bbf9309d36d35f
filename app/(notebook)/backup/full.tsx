export { FullBackupScreen as default } from '@/backup/create/FullBackupScreen';
