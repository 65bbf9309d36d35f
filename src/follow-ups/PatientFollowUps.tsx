import type { ReactNode } from 'react';

export function PatientFollowUps(_: { patientId: string }): ReactNode {
  return null;
}
