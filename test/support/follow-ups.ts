import type { Notebook, Reader } from '@/db/notebook';
import type { FollowUpContent } from '@/follow-ups/follow-up-content';
import { addFollowUps } from '@/follow-ups/follow-up-queries';
import { isOpen, readCurrentFollowUps, type ListedFollowUp } from '@/follow-ups/follow-up-reading';

export async function addFollowUp(notebook: Notebook, patientId: string, typed: FollowUpContent): Promise<string> {
  return (await addFollowUps(notebook, patientId, [typed]))[0]!;
}

export async function readOpenFollowUps(reader: Reader): Promise<ListedFollowUp[]> {
  return (await readCurrentFollowUps(reader)).filter(isOpen);
}
