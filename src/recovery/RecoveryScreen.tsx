import type { ReactNode } from 'react';

export function RecoveryScreen(): ReactNode {
  return null;
}
