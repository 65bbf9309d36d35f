import { nameKey } from '@/patients/identity';
import { mrnKeyOf } from '@/patients/patient-row';
import { isSafetyField } from '@/tables/patient-fields';
import { foldCode } from '@/text/fold';
import type { ListedField, ListedPatient } from '../read/listed-patient';
import { isProse } from '../table';
import { newNotes, newResults, sortJobs } from './additions';
import { compareRecord, fieldsGiven, joinedText } from './compare-record';
import { destinationsOf } from './destinations';
import { markOf } from './list-memory';
import type { Decisions, Difference, EntryKind, Plan, PlannedPatient, Tick } from './plan';
import type { ActivePatient, KnownMatch, Preview } from './read-preview';

/** As a readmission leaves them. */
const CLEARED = { admittedOn: null, labels: '', expectedDischargeOn: null };
const MOST_NAMESAKES = 3;

type Row = Pick<PlannedPatient, 'listed' | 'destination' | 'namesakes'> & { mrnHolder?: string };

/** No two active patients are given one MRN. */
function withFreeMrn({ listed, mrnHolder }: Row, record?: KnownMatch['record']): ListedPatient {
  if (!mrnHolder || mrnHolder === record?.id) return listed;
  const { mrn = '', ...values } = listed.values;
  if (record?.mrnKey === mrnKeyOf(mrn)) return listed;
  return { ...listed, values, remarks: [...listed.remarks, { role: 'mrn', written: mrn, cause: 'mrnTaken' }] };
}

function newEntry(row: Row, { ticks }: Decisions): PlannedPatient {
  const listed = withFreeMrn(row);
  const key = `add:${listed.line}`;
  return {
    kind: listed.doubt ? 'unsure' : 'new',
    listed,
    destination: row.destination,
    namesakes: row.namesakes,
    included: { key, on: ticks[key] ?? !listed.doubt },
    match: null,
    bed: listed.values.bed ?? null,
    moves: false,
    fills: fieldsGiven(listed.values),
    differences: [],
    jobs: sortJobs(listed.jobs).fresh,
    openJobs: [],
    closedJobs: [],
    results: newResults(listed, {}),
    notes: newNotes(listed, {}),
  };
}

function matchedEntry(row: Row, match: KnownMatch, today: string, decisions: Decisions): PlannedPatient {
  const { destination, namesakes } = row;
  const { record, taken } = match;
  const listed = withFreeMrn(row, record);
  const { values } = listed;
  const tick = <State>(topic: string, usual: State): Tick<boolean | State> => {
    const key = `${topic}:${listed.line}:${record.id}`;
    return { key, on: decisions.ticks[key] ?? usual };
  };

  const back = record.status === 'discharged';
  const sameArea = destination.areaId === record.areaId;
  // A bed in another ward, or from another stay, means nothing here.
  const bed = values.bed ?? (sameArea && !back ? record.bed : null);
  const moves = !back && (!sameArea || foldCode(bed ?? '') !== foldCode(record.bed ?? ''));
  const otherSex = record.sex !== 'unknown' && (values.sex ?? record.sex) !== record.sex;
  const unsure = !!match.doubt || (match.by === 'name' && (otherSex || !sameArea || (namesakes.length > 0 && moves)));
  const samePerson = unsure || match.by === 'name' ? tick('same', unsure ? null : true) : undefined;

  const { blank, differing } = compareRecord(
    back ? { ...record, ...CLEARED } : record,
    values,
    back ? {} : taken,
    today,
  );
  const { fresh, open, closed } = sortJobs(listed.jobs, match.jobs, back);
  const [results, notes] = [newResults(listed, taken), newNotes(listed, taken)];
  // The first that applies. It ignores the user's ticks, so that no card leaves its place under their thumb.
  const kinds: [EntryKind, boolean][] = [
    ['unsure', unsure || !!listed.doubt],
    ['back', back],
    ['safety', [...blank, ...differing].some(isSafetyField)],
    ['moved', moves],
    ['changed', [blank, differing, fresh, closed, results, notes].some(({ length }) => length > 0)],
  ];
  const kind = kinds.find(([, applies]) => applies)?.[0] ?? 'same';
  if (samePerson?.on === false) return { ...newEntry(row, decisions), kind, match, samePerson };

  function differenceIn(field: ListedField): Difference {
    const given = String(values[field]);
    const text = isProse(field) ? joinedText(field, String(record[field]), given) : null;
    // An answer doesn't outlive a correction of the text that it was about.
    const topic = `${field}:${markOf(given)}`;
    const below = tick(`below:${topic}`, false);
    return {
      field,
      // The diagnosis describes one stay, so a readmission takes the list's.
      ...tick(topic, back && field === 'diagnosis'),
      below: text === null ? undefined : { ...below, text: decisions.joined?.[below.key] ?? text },
    };
  }

  const included = tick('update', !back && !listed.doubt);
  return {
    kind,
    listed,
    destination,
    namesakes,
    included: { ...included, on: included.on && samePerson?.on !== null },
    match,
    samePerson,
    record,
    bed,
    moves,
    fills: blank,
    differences: differing.map(differenceIn),
    jobs: fresh,
    openJobs: open,
    closedJobs: closed.map((job) => ({ ...job, ...tick(`job:${markOf(job.text)}`, false) })),
    results,
    notes,
  };
}

/** What confirming would do. The preview shows this, and `applyPlan` writes exactly this. */
export function planImport(preview: Preview, thisAreaId: string, decisions: Decisions): Plan {
  const { patients, matches, areas, active, layout, today } = preview;
  const whereabouts = patients.map(({ ward }, index) => {
    const match = matches[index];
    return { ward, areaId: match?.record.status === 'active' && !match.doubt ? match.record.areaId : undefined };
  });
  const byWard = destinationsOf(whereabouts, { areas, thisAreaId, remembered: layout.wards, chosen: decisions.wards });
  const mrnHolders = new Map(active.map(({ mrnKey, id }) => [mrnKey, id]));
  const bearers = new Map<string, ActivePatient[]>();
  for (const each of active) {
    const name = nameKey(each.name);
    if (!bearers.get(name)?.push(each)) bearers.set(name, [each]);
  }

  const entries = patients.map((listed, index): PlannedPatient => {
    const [match, { name, mrn }] = [matches[index], listed.values];
    const own = decisions.places?.[listed.line];
    const row: Row = {
      listed,
      destination: own?.areaId ? own : (byWard.get(own?.ward ?? listed.ward) ?? own!),
      namesakes: (bearers.get(nameKey(name)) ?? []).slice(0, MOST_NAMESAKES + 1).filter(({ id }) => id !== match?.id),
      mrnHolder: mrn && mrnHolders.get(mrnKeyOf(mrn) ?? ''),
    };
    return match ? matchedEntry(row, match, today, decisions) : newEntry(row, decisions);
  });

  const crossedOff = ({ included, listed: { doubt } }: PlannedPatient): boolean =>
    !included.on && (doubt === 'struck' || doubt === 'hidden' || doubt === 'gone');
  const listedIds = new Set(entries.map((entry) => !crossedOff(entry) && entry.record?.id));
  const destinations = [...new Set(byWard.values())];
  const areaIds = new Set(destinations.map(({ areaId }) => areaId));
  const unlisted = active
    .filter(({ id, areaId }) => areaIds.has(areaId) && !listedIds.has(id))
    .sort((a, b) => Number(b.areaId === thisAreaId) - Number(a.areaId === thisAreaId))
    .map((patient) => {
      const key = `discharge:${patient.id}`;
      return { patient, discharge: { key, on: decisions.ticks[key] ?? false } };
    });
  return { entries, unlisted, destinations, layout, takenAt: decisions.takenAt };
}
