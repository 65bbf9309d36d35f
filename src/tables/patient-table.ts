import { OLDEST } from '@/db/edit-time';
import { INFANT_UNITS, patient, SEXES, type Patient } from '@/db/schema';
import { LIMITS } from '@/text/limits';
import type { TableDeclaration } from './declaration';
import { TEXT_FIELDS, type TextField } from './patient-fields';
import { columnField, type MergedField } from './versions';

const DERIVED_KEYS = ['nameNormalized', 'mrnKey', 'bedSortKey', 'searchKey'] as const;

export type DerivedKeys = Pick<Patient, (typeof DERIVED_KEYS)[number]>;

/** A patient without the keys that the database derives. */
export type PlainPatient = Omit<Patient, keyof DerivedKeys>;

const field = columnField<PlainPatient>;

/** What belongs to one stay, and never enters another. */
export const STAY_FIELDS = {
  areaId: field('value', 'areaId'),
  bed: field('text', 'bed'),
  admittedOn: field('value', 'admittedOn'),
  expectedDischargeOn: field('value', 'expectedDischargeOn'),
  labels: field('prose', 'labels'),
  unstable: field('text', 'unstableReason', 'unstable'),
  followFlag: field('text', 'followReason', 'followFlag'),
};

/** The user's own. They have no versions, so a backup's count only if their edit times are later. */
export const PERSONAL_COLUMNS = ['roundPosition', 'seenOn', 'resultsDraft'] as const;

export const PATIENT_FIELDS = {
  ...(Object.fromEntries(TEXT_FIELDS.map((name) => [name, field('prose', name)])) as Record<
    TextField,
    MergedField<PlainPatient>
  >),
  name: field('text', 'name'),
  mrn: field('text', 'mrn'),
  dob: field('text', 'dob'),
  ageYears: {
    ...field('value', 'ageYears', 'infantAge'),
    says: ({ ageYears, infantAge }: PlainPatient): string | null =>
      ageYears === null ? null : JSON.stringify({ ageYears, infantAge }),
  },
  sex: { ...field('value', 'sex'), says: ({ sex }: PlainPatient): string | null => (sex === 'unknown' ? null : sex) },
  diagnosis: field('text', 'diagnosis'),
  status: field('value', 'status', 'dischargedAt'),
  ...STAY_FIELDS,
};

export const patientTable: TableDeclaration<PlainPatient> = {
  stored: patient,
  notBackedUp: DERIVED_KEYS,
  row: ({ z, id, text, date, time, timeOrOldest, filled, upTo, orNull, history }) => ({
    id,
    areaId: id,
    name: filled(LIMITS.patientName),
    mrn: orNull(upTo(LIMITS.mrn)),
    bed: orNull(upTo(LIMITS.bed)),
    dob: orNull(date),
    ageYears: orNull(z.int().check(z.nonnegative())),
    infantAge: orNull(z.object({ count: z.int().check(z.nonnegative()), unit: z.enum(INFANT_UNITS), on: date })),
    sex: z.enum(SEXES),
    admittedOn: orNull(date),
    diagnosis: orNull(upTo(LIMITS.diagnosis)),
    roundPosition: z.int(),
    status: z.enum(['active', 'discharged']),
    dischargedAt: orNull(time),
    seenOn: orNull(date),
    unstable: z.boolean(),
    unstableReason: orNull(upTo(LIMITS.flagReason)),
    followFlag: z.boolean(),
    followReason: orNull(upTo(LIMITS.flagReason)),
    updatedAt: timeOrOldest,
    ...history,
    stays: z._default(z.object({ current: z.array(text), past: z.array(text) }), () => ({ current: [], past: [] })),
    exchanged: z._default(z.boolean(), false),
    carriedOver: z._default(z.array(text), () => []),
    allergies: z._default(text, ''),
    resusStatus: z._default(text, ''),
    pmh: text,
    psh: text,
    problems: text,
    medications: text,
    investigations: text,
    procedures: text,
    consultations: text,
    hospitalCourse: text,
    labels: z._default(text, ''),
    expectedDischargeOn: orNull(date),
    resultsDraft: z._default(text, ''),
  }),
  shared: (row) => ({
    ...row,
    exchanged: true,
    resultsDraft: '',
    seenOn: null,
    editTimes: { ...row.editTimes, seenOn: undefined },
  }),
  complete(row, file) {
    row.dischargedAt = row.status === 'active' ? null : (row.dischargedAt ?? row.updatedAt);
    if (row.dischargedAt) file.dischargedAt.set(row.id, row.dischargedAt);
    // Only a readmission first gives `carriedOver` an edit time.
    if (row.stays.current.length === 0) {
      row.stays = row.editTimes.carriedOver
        ? { current: [`${row.id}:2`], past: [row.id] }
        : { current: [row.id], past: [] };
    }
    // Where a file doesn't say which fields were edited, all that say something were.
    if (Object.keys(row.editTimes).length > 0) return;
    for (const [name, { says }] of Object.entries(PATIENT_FIELDS)) if (says(row)) row.editTimes[name] = OLDEST;
  },
};
