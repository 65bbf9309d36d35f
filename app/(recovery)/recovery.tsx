export { RecoveryScreen as default } from '@/recovery/RecoveryScreen';
