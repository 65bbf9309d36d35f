// Metro loads a namespace import with its file, so this one stays out of the queries, which run at start-up.
import * as z from 'zod/mini';
import type { FollowUp } from '@/db/schema';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';

export type FollowUpContent = Pick<FollowUp, 'text' | 'dueAt'>;

/** A new time must be ahead, or its reminder would never come. An overdue item may keep the time that it has. */
export function acceptContent(typed: FollowUpContent, at: string, formerDueAt: string | null = null): FollowUpContent {
  const ahead = z.iso.datetime('notADate').check(z.refine((time) => time > at || time === formerDueAt, 'notADate'));
  return accept(z.object({ text: requiredText(LIMITS.followUp), dueAt: z.nullable(ahead) }), typed);
}
