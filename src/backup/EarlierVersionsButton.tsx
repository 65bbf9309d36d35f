import type { ReactNode } from 'react';

export function EarlierVersionsButton(_: { patientId: string; ownerId: string; fields: readonly string[] }): ReactNode {
  return null;
}
