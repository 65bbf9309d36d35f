import { CLOSURES, followUp, type FollowUp } from '@/db/schema';
import { LIMITS } from '@/text/limits';
import type { PatientTableDeclaration } from './declaration';
import { columnField } from './versions';

export type FollowUpRow = Omit<FollowUp, 'notificationId'>;

const field = columnField<FollowUpRow>;
const state = field('value', 'status', 'doneAt', 'closure');

/** Closed by a discharge is not done. */
export function isTicked({ status, closure }: Pick<FollowUp, 'status' | 'closure'>): boolean {
  return status === 'done' && !closure;
}

export const followUpTable: PatientTableDeclaration<FollowUpRow> = {
  stored: followUp,
  notBackedUp: ['notificationId'],
  row: ({ z, id, time, timeOrOldest, filled, orNull, history }) => ({
    id,
    patientId: id,
    text: filled(LIMITS.followUp),
    dueAt: orNull(time),
    status: z.enum(['open', 'done']),
    waiting: z._default(z.boolean(), false),
    doneAt: orNull(time),
    closure: orNull(z.enum(CLOSURES)),
    createdAt: timeOrOldest,
    updatedAt: timeOrOldest,
    ...history,
  }),
  complete(row, { schema, dischargedAt }) {
    if (schema === 1 && row.doneAt === dischargedAt.get(row.patientId)) row.closure = 'seen';
  },
  shared: true,
  onReadmission: 'keep',
  fields: {
    text: field('text', 'text'),
    dueAt: field('value', 'dueAt'),
    waiting: { ...field('value', 'waiting'), says: ({ waiting }) => (waiting ? 'waiting' : null) },
    state: { ...state, says: (row) => (isTicked(row) ? 'done' : null) },
  },
  neverReplaced: ['state'],
  likeness: ['createdAt', 'text', 'dueAt'],
  gist: ({ text }) => text,
  // A closure comes from the file only together with its discharge.
  fit(merged, { mine, theirs }, { status, stay }) {
    if (!mine || isTicked(mine) || isTicked(theirs)) return merged;
    const closedThere = status === 'discharged' && stay !== 'mine' && theirs.closure && mine.closure !== 'seen';
    return { ...merged, ...state.take(closedThere ? theirs : mine, merged) };
  },
};
