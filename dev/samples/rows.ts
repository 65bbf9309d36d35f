import type { Writer } from '@/db/notebook';
import type { FollowUp, Note } from '@/db/schema';
import { calendarDate } from '@/time/calendar';

export const HOUR_MS = 3_600_000;

export function noteRow(
  { newId }: Writer,
  written: Date,
  content: Pick<Note, 'patientId' | 'body'> & Partial<Note>,
): Note {
  const at = written.toISOString();
  return {
    id: newId(),
    kind: 'round',
    title: null,
    copiedFromId: null,
    noteDate: calendarDate(written),
    createdAt: at,
    updatedAt: at,
    ...content,
  };
}

export function followUpRow({ newId, at }: Writer, patientId: string, text: string, due: Date | null): FollowUp {
  const dueAt = due?.toISOString() ?? null;
  return {
    id: newId(),
    patientId,
    text,
    dueAt,
    status: 'open',
    notificationId: null,
    doneAt: null,
    createdAt: at,
    updatedAt: at,
  };
}
