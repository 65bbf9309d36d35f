import { handover, HANDOVER_FIELDS, SEVERITIES, WRITTEN_FIELDS, type Handover } from '@/db/schema';
import type { PatientTableDeclaration } from './declaration';
import type { MergedField } from './versions';

function editOf(name: (typeof HANDOVER_FIELDS)[number]): MergedField<Handover> {
  return {
    kind: name === 'illnessSeverity' ? 'value' : 'prose',
    says: (row) => (row.editedFrom[name] === undefined ? null : row[name]),
    take: (from, into) => ({
      [name]: from[name],
      editedFrom: { ...into.editedFrom, [name]: from.editedFrom[name] },
      stamps: { ...into.stamps, [name]: from.stamps[name] },
    }),
  };
}

const fields = Object.fromEntries(HANDOVER_FIELDS.map((name) => [name, editOf(name)]));

export const handoverTable: PatientTableDeclaration<Handover> = {
  stored: handover,
  row: ({ z, id, text, time, timeOrOldest, byField, history }) => ({
    id,
    areaId: id,
    patientId: id,
    illnessSeverity: z.enum(SEVERITIES),
    summary: text,
    actionList: text,
    situationAwareness: text,
    synthesis: text,
    // Where a file doesn't say which fields were edited, all count as edited, so that none is regenerated unasked.
    editedFrom: z._default(byField(text), () => Object.fromEntries(HANDOVER_FIELDS.map((name) => [name, '']))),
    stamps: byField(z.object({ at: time, flags: text, sharedAt: z.optional(time) })),
    ...history,
    editedAt: timeOrOldest,
  }),
  complete(row) {
    for (const name of Object.keys(row.editedFrom)) row.editTimes[name] ??= row.editedAt;
  },
  shared: true,
  onReadmission: 'clear',
  fields,
  // A patient has one handover.
  likeness: [],
  gist: (row) => WRITTEN_FIELDS.flatMap((name) => fields[name]!.says(row) || []).join('\n'),
  fit: (merged, _sides, { areaId }) => ({ ...merged, areaId }),
};
