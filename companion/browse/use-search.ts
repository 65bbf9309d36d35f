import { useMemo } from 'react';
import { exactMatcher, matcherOf } from '@/finding/exact-match';
import { findFurther, MOST_IN_GROUP, type PartReaders } from '@/finding/further-matches';
import { MAX_HITS } from '@/finding/search-notebook';
import { useFurther } from '@/finding/use-further';
import { searchableSince } from '@/patients/discharge';
import { latestSets } from '@/results/latest';
import { inFull, searchTerms } from '@/text/search-key';
import { isBlank } from '@/text/typed-text';
import { madeAt, openFirst, type Chart, type Contents } from '../contents';
import { everyoneActive, itemOf, latestDischargedFirst, type ListItem, type View } from './listing';

const LONGEST_TURN_MS = 12;

/** The parts are in memory already, so reading one only lets the browser handle keys now and then. */
function partReaders(contents: Contents): PartReaders<Chart> {
  let turnStart = performance.now();
  function reading<Row>(rowsOf: (patient: Chart) => Row[]) {
    return async (patients: Chart[]) => {
      if (performance.now() - turnStart > LONGEST_TURN_MS) {
        await new Promise((resume) => setTimeout(resume));
        turnStart = performance.now();
      }
      return patients.flatMap(rowsOf);
    };
  }
  return {
    heading: reading((patient) => [patient]),
    sections: reading((patient) => [patient]),
    followUps: reading(openFirst),
    results: reading((patient) =>
      latestSets(patient.rows.result, patient, madeAt(contents)).flatMap(({ results }) => results),
    ),
    notes: reading(({ notes }) => notes),
  };
}

/** As on the phone, someone discharged long ago is found only from the Discharged list. */
function searchedFrom(contents: Contents, list: View['kind']): Chart[] {
  const since = list === 'discharged' ? '' : searchableSince(madeAt(contents));
  return [
    ...everyoneActive(contents),
    ...latestDischargedFirst(contents).filter(({ dischargedAt }) => dischargedAt! >= since),
  ];
}

function exactAmong(patients: readonly Chart[], typed: string): ListItem[] {
  const [isExact, isWhole] = [exactMatcher(typed), matcherOf((areaName) => inFull(searchTerms(typed, areaName)))];
  const exact = patients.filter((each) => isExact(each, each.areaName));
  const wholeFirst = new Set([...exact.filter((each) => isWhole(each, each.areaName)), ...exact]);
  return [...wholeFirst].slice(0, MAX_HITS).map(itemOf);
}

export interface Search {
  items: ListItem[];
  done: boolean;
  /** Whether a group is full, so that there may be more. */
  cut: boolean;
}

/** Null while nothing is typed. */
export function useSearch(contents: Contents, typed: string, { kind }: View): Search | null {
  const patients = useMemo(() => searchedFrom(contents, kind), [contents, kind]);
  const exact = useMemo(() => (isBlank(typed) ? null : exactAmong(patients, typed)), [patients, typed]);
  const { similar, inRecord, done } = useFurther<Chart>(typed, (progress) =>
    findFurther(typed, patients, partReaders(contents), progress),
  );
  return useMemo(() => {
    if (!exact) return null;
    const further = [
      ...similar.map((patient): ListItem => ({ ...itemOf(patient), group: 'similar' })),
      ...inRecord.map((hit): ListItem => ({ ...itemOf(hit.patient), group: 'inRecord', hit })),
    ];
    const items = [...exact, ...further.filter(({ id }) => !exact.some((item) => item.id === id))];
    const cut = exact.length === MAX_HITS || Math.max(similar.length, inRecord.length) === MOST_IN_GROUP;
    return { items, done, cut };
  }, [exact, similar, inRecord, done]);
}
