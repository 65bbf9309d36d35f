import { result, type Result } from '@/db/schema';
import { LIMITS } from '@/text/limits';
import type { PatientTableDeclaration } from './declaration';
import { columnField } from './versions';

const field = columnField<Result>;

export const resultTable: PatientTableDeclaration<Result> = {
  stored: result,
  row: ({ z, id, text, time, timeOrOldest, filled, orNull, history }) => ({
    id,
    patientId: id,
    label: filled(LIMITS.resultLabel),
    value: filled(LIMITS.resultValue),
    takenAt: time,
    dateInDoubt: z._default(z.boolean(), false),
    position: z._default(z.int(), 0),
    stayId: orNull(text),
    createdAt: timeOrOldest,
    updatedAt: timeOrOldest,
    ...history,
  }),
  shared: true,
  onReadmission: 'keep',
  fields: { label: field('value', 'label'), value: field('text', 'value'), takenAt: field('value', 'takenAt') },
  fit: (merged, sides) => ({
    ...merged,
    dateInDoubt: Object.values(sides).some(({ takenAt, dateInDoubt }) => dateInDoubt && takenAt === merged.takenAt),
  }),
  likeness: ['takenAt', 'label', 'value'],
  gist: ({ label, value }) => `${label} ${value}`,
};
