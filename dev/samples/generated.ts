import { subDays } from 'date-fns/subDays';
import { insertArea } from '@/areas/area-queries';
import { batches, insertRows } from '@/db/batches';
import type { Writer } from '@/db/notebook';
import { followUp, note, result, type Note } from '@/db/schema';
import { newPatientRow, storePatients } from '@/patients/patient-row';
import type { PlainPatient } from '@/tables/patient-table';
import { calendarDate } from '@/time/calendar';
import { dailyResults, followUpRow, HOUR_MS, noteRow } from './rows';

// Every tenth name starts with "Zara" and nothing else starts with a z, so one key narrows the list to a known size.
const GIVEN = ['Amina', 'Ben', 'Clara', 'David', 'Elif', 'Farid', 'Grace', 'Hugo', 'Ines', 'Zara'];
const MIDDLE = ['', 'Noor', 'Lee', 'Sami', 'Rae', 'Jude', 'Kai', 'Remy', 'Ali', 'Blair', 'Dana'];
const FAMILY = [
  'Haddad',
  'Okafor',
  'Martin',
  'Chen',
  'Novak',
  'Silva',
  'Kaur',
  'Olsen',
  'Rahman',
  'Petrov',
  'Mensah',
  'Ito',
  'Costa',
];
const DIAGNOSES = [
  'Community-acquired pneumonia',
  'Heart failure',
  'Cellulitis, left leg',
  'Pyelonephritis',
  'COPD exacerbation',
  'Acute pancreatitis',
  'Syncope',
];
const LINES = [
  'Slept through the night and reports less pain than yesterday.',
  'Eating about half of each meal, drinking well, bowels opened.',
  'Chest: reduced air entry at the right base, no wheeze heard.',
  'Abdomen soft and not tender. Calves soft, no new swelling.',
  'Walked to the end of the bay with the physiotherapist today.',
  'Blood results reviewed with the team and explained to the family.',
  'Cannula site clean. Pressure areas intact on the morning check.',
  'المريض مستقر اليوم ولا توجد شكوى جديدة، والأسرة على علم بالخطة.',
];
const NOTE_LINES = 12;
const LABELS = ['Hb', 'Plt', 'Creat', 'CRP'];
const RESULT_DAYS = 3;

interface Size {
  active: number;
  discharged: number;
  notes: number;
  seed: number;
}

/** Invented patients in one ward, with notes of about 1 KB. The same seed gives the same text. */
export async function fillGenerated(writer: Writer, { active, discharged, notes, seed }: Size): Promise<void> {
  let state = seed;
  const below = (limit: number): number => (state = (state * 48_271) % 2_147_483_647) % limit;
  const lines = (count: number): string =>
    Array.from(
      { length: count },
      () => `${LINES[below(LINES.length)]} HR ${60 + below(50)}, BP ${100 + below(50)}/${60 + below(30)}.`,
    ).join('\n');
  // Holding the pages until the commit writes each one once, in order.
  await writer.execute('PRAGMA cache_spill = 20000');
  const areaId = await insertArea(writer, 'Ward 5');
  await insertArea(writer, 'Outliers');

  const patients = Array.from({ length: active + discharged }, (_, index): PlainPatient => {
    const left = index < active ? null : subDays(writer.now, 1 + below(365));
    return newPatientRow(writer, {
      areaId,
      roundPosition: index,
      name: [
        GIVEN[index % 10],
        MIDDLE[Math.floor(index / 130) % MIDDLE.length],
        FAMILY[(index + seed - 1) % FAMILY.length],
      ]
        .filter(Boolean)
        .join(' '),
      mrn: String(100_000 + index).padStart(8, '0'),
      bed: `B${(index % active) + 1}`,
      ageYears: 18 + below(78),
      sex: index % 2 === 0 || index % 10 === 9 ? 'F' : 'M',
      admittedOn: calendarDate(subDays(left ?? writer.now, 15)),
      diagnosis: DIAGNOSES[below(DIAGNOSES.length)],
      status: left ? 'discharged' : 'active',
      dischargedAt: left?.toISOString(),
      allergies: 'No known drug allergies',
      pmh: 'Hypertension\nType 2 diabetes',
      problems: lines(2),
      medications: 'Paracetamol\nEnoxaparin',
      hospitalCourse: lines(3),
    });
  });
  await storePatients(writer, patients);

  const notesOf = ({ id, roundPosition, dischargedAt }: PlainPatient): Note[] =>
    Array.from(
      { length: Math.floor(notes / patients.length) + Number(roundPosition < notes % patients.length) },
      (_, age) => noteRow(writer, subDays(dischargedAt ?? writer.now, age), { patientId: id, body: lines(NOTE_LINES) }),
    );
  for (const batch of batches(patients)) await insertRows(writer, note, batch.flatMap(notesOf));

  const jobs = patients
    .slice(0, active)
    .filter((_, index) => index % 4 === 0)
    .map(({ id }) =>
      followUpRow(writer, id, 'Review the blood results', new Date(writer.now.getTime() + (below(48) - 6.5) * HOUR_MS)),
    );
  await insertRows(writer, followUp, jobs);

  const bloods = (): string => LABELS.map((label) => `${label} ${20 + below(130)}`).join(' ');
  const taken = patients
    .slice(0, active)
    .flatMap((each) => dailyResults(writer, each, Array.from({ length: RESULT_DAYS }, bloods)));
  await insertRows(writer, result, taken);
}
