import type { ReactNode } from 'react';
import { Gate } from '@/shell/Gate';

export default function SetupLayout(): ReactNode {
  return <Gate phase="first-run" />;
}
