import type { ReactNode } from 'react';
import { Gate } from '@/shell/Gate';

export default function RecoveryLayout(): ReactNode {
  return <Gate phase="recovery" />;
}
