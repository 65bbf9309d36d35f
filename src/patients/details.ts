import * as z from 'zod/mini';
import type { Notebook } from '@/db/notebook';
import { SEXES, type Patient } from '@/db/schema';
import { westernDigits } from '@/text/fold';
import { InputError } from '@/text/input-error';
import { accept, optionalText, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { calendarDate } from '@/time/calendar';
import { ageOf, storedAge, type Age } from './age';
import {
  mrnKeyOf,
  newPatientRow,
  nextRoundPosition,
  requireFreeMrn,
  revisePatient,
  storePatients,
  type PatientChanges,
} from './patient-row';

const MAX_AGE = 130;

export type Details = Pick<
  Patient,
  'areaId' | 'name' | 'mrn' | 'bed' | 'dob' | 'ageYears' | 'infantAge' | 'sex' | 'admittedOn' | 'diagnosis'
>;

/** Details as a form holds them. */
export type TypedDetails = Pick<Details, 'areaId' | 'name'> &
  Partial<Omit<Details, 'ageYears' | 'infantAge'>> & {
    /** A count of `ageUnit`, which is years unless it is given. */
    ageYears?: string | null;
    ageUnit?: Age['unit'];
    /** Only a new patient's form has it. From then on it is edited on the page. */
    allergies?: string;
  };

export function asTyped(details: Details, today: string): Required<TypedDetails> {
  const { areaId, name, mrn, bed, dob, sex, admittedOn, diagnosis } = details;
  const age = dob ? null : ageOf(details, today);
  return {
    areaId,
    name,
    mrn: mrn ?? '',
    bed: bed ?? '',
    dob,
    ageYears: String(age?.count ?? ''),
    ageUnit: age?.unit ?? 'years',
    sex,
    admittedOn,
    diagnosis: diagnosis ?? '',
    allergies: '',
  };
}

function rulesOn(today: string): z.ZodMiniType<Omit<Details, 'infantAge'>> {
  const earliest = String(Number(today.slice(0, 4)) - MAX_AGE);
  const pastDate = z._default(
    z.nullable(
      z.iso.date('notADate').check(
        z.refine((date) => date >= earliest, 'notADate'),
        z.refine((date) => date <= today, 'inTheFuture'),
      ),
    ),
    null,
  );
  const age = z.pipe(
    optionalText(LIMITS.longText).check(
      z.refine(
        (text) => text === null || (/^\d+$/.test(westernDigits(text)) && +westernDigits(text) <= MAX_AGE),
        'notAnAge',
      ),
    ),
    z.transform((text) => (text === null ? null : Number(westernDigits(text)))),
  );
  return z
    .object({
      areaId: z.string().check(z.minLength(1, 'required')),
      name: requiredText(LIMITS.patientName),
      mrn: optionalText(LIMITS.mrn),
      bed: optionalText(LIMITS.bed),
      dob: pastDate,
      ageYears: age,
      sex: z._default(z.enum(SEXES), 'unknown'),
      admittedOn: pastDate,
      diagnosis: optionalText(LIMITS.diagnosis),
    })
    .check(
      z.refine(({ dob, admittedOn }) => !dob || !admittedOn || dob <= admittedOn || dob > today, {
        path: ['admittedOn'],
        error: 'beforeBirth',
      }),
    );
}

/** Building the rules costs more than applying them, and an imported list applies them to every row. */
let latest: { today: string; rules: z.ZodMiniType<Omit<Details, 'infantAge'>> } | undefined;

export function acceptDetails(typed: TypedDetails, now: Date): Details {
  const today = calendarDate(now);
  if (latest?.today !== today) latest = { today, rules: rulesOn(today) };
  const details = accept(latest.rules, { mrn: null, bed: null, ageYears: null, diagnosis: null, ...typed });
  // A date of birth gives the age, and keeps giving the right one.
  if (details.dob || details.ageYears === null) return { ...details, ageYears: null, infantAge: null };
  return { ...details, ...storedAge({ count: details.ageYears, unit: typed.ageUnit ?? 'years' }, today) };
}

/** The date of birth is what is stored, so an age that was typed against it must not vanish unremarked. */
function acceptForm(typed: TypedDetails, now: Date): Details {
  const details = acceptDetails(typed, now);
  const { ageYears } = acceptDetails({ ...typed, dob: null }, now);
  if (details.dob && ageYears !== null && ageDisagrees(ageYears, details.dob, now)) {
    throw new InputError({ ageYears: 'ageDisagrees' });
  }
  return details;
}

/** A year either way is let pass, since ages are often rounded. */
export function ageDisagrees(years: number, dob: string, now: Date): boolean {
  const age = ageOf({ dob, ageYears: null }, calendarDate(now));
  return Math.abs((age?.unit === 'years' ? age.count : 1) - years) > 1;
}

/** Adds a patient at the end of their area's round, and returns their id. */
export function addPatient(notebook: Notebook, typed: TypedDetails, defaults?: PatientChanges): Promise<string> {
  return notebook.write(async (writer) => {
    const details = acceptForm(typed, writer.now);
    const { allergies } = accept(z.object({ allergies: optionalText(LIMITS.longText) }), {
      allergies: typed.allergies,
    });
    await requireFreeMrn(writer, details.mrn);
    const row = newPatientRow(
      writer,
      { ...details, allergies: allergies ?? '', roundPosition: await nextRoundPosition(writer, details.areaId) },
      defaults,
    );
    await storePatients(writer, [row]);
    return row.id;
  });
}

/** Takes only the fields that were changed, so that it overwrites nothing that was changed elsewhere meanwhile. */
export function editDetails(notebook: Notebook, id: string, typed: Partial<TypedDetails>): Promise<void> {
  return notebook.write((writer) =>
    revisePatient(writer, id, async (before) => {
      const details = acceptForm({ ...asTyped(before, calendarDate(writer.now)), ...typed }, writer.now);
      // An infant's age keeps the day on which it was given.
      if (!('dob' in typed || 'ageYears' in typed || 'ageUnit' in typed))
        Object.assign(details, { ageYears: before.ageYears, infantAge: before.infantAge });
      // An import may keep two patients with one MRN, and both must stay editable.
      if (before.status === 'active' && mrnKeyOf(details.mrn) !== before.mrnKey) {
        await requireFreeMrn(writer, details.mrn, id);
      }
      if (details.areaId === before.areaId) return details;
      return { ...details, roundPosition: await nextRoundPosition(writer, details.areaId) };
    }),
  );
}
