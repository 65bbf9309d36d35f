import type { ReactNode } from 'react';
import { UnsavedNotice } from '@/autosave/UnsavedNotice';
import { ReminderService } from '@/follow-ups/ReminderService';
import { SeenReset } from '@/patients/SeenReset';
import { BackgroundErasure } from './BackgroundErasure';
import { Gate } from './Gate';
import { ZoneWatch } from './ZoneWatch';

export function NotebookLayout(): ReactNode {
  return (
    <Gate phase="ready" notice={<UnsavedNotice />}>
      <SeenReset />
      <BackgroundErasure />
      <ReminderService />
      <ZoneWatch />
    </Gate>
  );
}
