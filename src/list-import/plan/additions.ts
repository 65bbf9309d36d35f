import type { FollowUp } from '@/db/schema';
import { parseResults, type ResultPiece } from '@/results/parse-results';
import { fold } from '@/text/fold';
import type { ListedPatient } from '../read/listed-patient';
import { markOf, type CellMemory } from './list-memory';

// What a row adds to a patient's jobs, results and notes.

export interface NewResults {
  pieces: ResultPiece[];
  takenAt?: string;
}

export type HeldJob = Pick<FollowUp, 'text' | 'status' | 'closure'>;

interface SortedJobs {
  fresh: string[];
  open: string[];
  closed: { text: string; earlierStay: boolean }[];
}

const MOST_CUTS = 120;
/** Where one result may end and the next begin. */
const BETWEEN_RESULTS = /(?:\n|[,;،؛](?!\d))\s*|(?<=\p{N}\S{0,12}) +(?=\p{L})/gu;

const jobKey = (job: string): string => fold(job).replace(/\.$/, '');

/** Each listed job once, by whether the patient has it. `back` says that they are being readmitted. */
export function sortJobs(listed: readonly string[], held: readonly HeldJob[] = [], back = false): SortedJobs {
  const sorted: SortedJobs = { fresh: [], open: [], closed: [] };
  // A readmission reopens what the discharging doctor never saw.
  const isOpen = ({ status, closure }: HeldJob): boolean => status === 'open' || closure === 'unseen';
  const known = new Map(
    [...held.filter((job) => !isOpen(job)), ...held.filter(isOpen)].map((job) => [jobKey(job.text), job]),
  );
  const seen = new Set<string>();
  for (const text of listed) {
    const key = jobKey(text);
    const job = known.get(key);
    if (seen.size === seen.add(key).size) continue;
    if (!job) sorted.fresh.push(text);
    else if (isOpen(job)) sorted.open.push(text);
    else sorted.closed.push({ text, earlierStay: back || !!job.closure });
  }
  return sorted;
}

/** A cell that grows each day, at either end, must not give its old results again as today's. */
function withoutOldPart(text: string, marks: readonly string[]): string {
  const cuts = marks.length === 0 ? [] : [...text.matchAll(BETWEEN_RESULTS)];
  const partsAt = ({ index, 0: gap }: RegExpExecArray): [string, string] => [
    text.slice(0, index),
    text.slice(index + gap.length),
  ];
  for (let count = 0; count < Math.min(cuts.length, MOST_CUTS); count += 1) {
    const [[start, appended], [prepended, end]] = [partsAt(cuts.at(-1 - count)!), partsAt(cuts[count]!)];
    if (marks.includes(markOf(start))) return appended;
    if (marks.includes(markOf(end))) return prepended;
  }
  return text;
}

export function newResults({ results }: ListedPatient, { results: marks = [] }: CellMemory): NewResults[] {
  const seen = new Set(marks);
  return results
    .filter(({ written }) => seen.size < seen.add(markOf(written)).size)
    .map(({ text, written, takenAt }) => ({
      pieces: parseResults(text === written ? withoutOldPart(text, marks) : text),
      takenAt,
    }))
    .filter(({ pieces }) => pieces.length > 0);
}

export function newNotes({ notes }: ListedPatient, { note = [], unplaced = [] }: CellMemory): ListedPatient['notes'] {
  const seen = new Set([...note, ...unplaced]);
  return notes.filter(({ text }) => seen.size < seen.add(markOf(text)).size);
}
