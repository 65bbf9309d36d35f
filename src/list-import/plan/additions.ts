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

const MOST_LINES_COMPARED = 60;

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

/** A cell that grows by a line each day must not give its old lines again as today's. */
function withoutOldLines(text: string, marks: readonly string[]): string {
  const lines = text.split('\n');
  if (marks.length === 0 || lines.length > MOST_LINES_COMPARED) return text;
  for (let count = lines.length - 1; count > 0; count -= 1) {
    if (marks.includes(markOf(lines.slice(0, count).join('\n')))) return lines.slice(count).join('\n');
    if (marks.includes(markOf(lines.slice(-count).join('\n')))) return lines.slice(0, -count).join('\n');
  }
  return text;
}

export function newResults({ results }: ListedPatient, { results: marks = [] }: CellMemory): NewResults[] {
  const seen = new Set(marks);
  return results
    .filter(({ written }) => seen.size < seen.add(markOf(written)).size)
    .map(({ text, takenAt }) => ({ pieces: parseResults(takenAt ? text : withoutOldLines(text, marks)), takenAt }))
    .filter(({ pieces }) => pieces.length > 0);
}

export function newNotes({ notes }: ListedPatient, { note = [], unplaced = [] }: CellMemory): ListedPatient['notes'] {
  const seen = new Set([...note, ...unplaced]);
  return notes.filter(({ text }) => seen.size < seen.add(markOf(text)).size);
}
