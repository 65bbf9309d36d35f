// What a doctor expects the notebook to hold, as plain data. It uses none of the app's code.

export const FIELDS = [
  'allergies',
  'resusStatus',
  'pmh',
  'psh',
  'problems',
  'medications',
  'investigations',
  'procedures',
  'consultations',
  'hospitalCourse',
];
export const HANDOVER_FIELDS = ['summary', 'actionList', 'situationAwareness', 'synthesis'];
/** In the order that they sort. */
export const BEDS = ['٢', '4', '4a', '12', 'A1', 'b 2', 'B10', null];
export const HOUR = 3_600_000;

export function emptyModel() {
  return {
    zone: 'America/New_York',
    resetTime: '00:00',
    areas: [],
    /** Within an area, in round order. The discharged keep their places. */
    patients: [],
    /** Each one's text by its id. Null stands for an unedited default. */
    templates: {},
  };
}

/** Every text written about a patient holds their `mark`. */
export function newPatient(mark, known) {
  return {
    mark,
    name: `Amal ${mark}`,
    mrn: `00${mark}`,
    bed: null,
    dischargedAt: null,
    seenOn: null,
    flags: { unstable: null, followFlag: null },
    fields: Object.fromEntries(FIELDS.map((field) => [field, ''])),
    notes: [],
    followUps: [],
    results: [],
    stay: { labels: '', expectedDischargeOn: null },
    handover: {},
    /** Texts that an import replaced, which must still be there as earlier versions. */
    replaced: [],
    ...known,
  };
}

export function remove(list, item) {
  list.splice(list.indexOf(item), 1);
}

export function joinEnd({ patients }, patient, areaId) {
  remove(patients, patient);
  patients.push(Object.assign(patient, { areaId }));
}

/** Returns the follow-ups that it closed. */
export function discharge(patient, now) {
  const open = patient.followUps.filter(({ done }) => !done);
  for (const followUp of open) followUp.done = true;
  patient.dischargedAt = now;
  return open;
}

export function readmit(model, patient, areaId, bed) {
  const { dischargedAt, seenOn, flags, handover, stay } = newPatient();
  joinEnd(model, Object.assign(patient, { dischargedAt, seenOn, flags, handover, stay, bed }), areaId);
}

export function replaceField(patient, field, text) {
  if (patient.fields[field] && patient.fields[field] !== text) patient.replaced.push(patient.fields[field]);
  patient.fields[field] = text;
}

const wallClocks = {};

export function roundDay({ zone, resetTime }, now) {
  wallClocks[zone] ??= new Intl.DateTimeFormat('sv', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' });
  const [date, time] = wallClocks[zone].format(now).split(' ');
  return Date.parse(date) / (24 * HOUR) - Number(time < resetTime);
}

export const isActive = ({ dischargedAt }) => dischargedAt === null;
export const flagRank = ({ flags }) => (flags.unstable ? 0 : flags.followFlag ? 1 : 2);

export function listOf({ patients }, { id, sort }) {
  const bedRank = ({ bed }) => (sort === 'bed' ? BEDS.indexOf(bed) : 0);
  return patients
    .filter((patient) => patient.areaId === id && isActive(patient))
    .sort((a, b) => flagRank(a) - flagRank(b) || bedRank(a) - bedRank(b));
}

/** In the order in which they were written, whatever the clock said. */
export const latestFirst = ({ notes }) => [...notes].sort((a, b) => b.serial - a.serial);
