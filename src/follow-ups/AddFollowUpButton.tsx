import type { ReactNode } from 'react';

export function AddFollowUpButton(_: { patient: { id: string; name: string; bed: string | null } }): ReactNode {
  return null;
}
