import { diffArrays } from 'diff/lib/diff/array.js';
import { liftLines, withHeadings } from './lifted-lines';

/** Past this many changed lines two texts count as wholly different, which bounds the time that a diff takes. */
const MAX_CHANGED_LINES = 500;

export interface LineRun {
  text: string;
  in: 'first' | 'second' | 'both';
}

/** Two texts' lines in order, as runs that are in one of them or in both. */
export function lineRuns(first: string, second: string): LineRun[] {
  const [a, b] = [first, second].map((text) => text.trimEnd()) as [string, string];
  const changes = diffArrays(a.split('\n'), b.split('\n'), { maxEditLength: MAX_CHANGED_LINES });
  if (!changes)
    return [
      { text: a, in: 'first' },
      { text: b, in: 'second' },
    ];
  return changes.map(({ value, added, removed }) => ({
    text: value.join('\n'),
    in: added ? 'second' : removed ? 'first' : 'both',
  }));
}

export function linesIn(runs: readonly LineRun[], ...parts: LineRun['in'][]): string {
  return runs.flatMap((run) => (parts.includes(run.in) ? run.text : [])).join('\n');
}

/** What each text alone says, line by line under its headings. Null if only the whole texts show how they differ. */
export function differingLines(first: string, second: string): [string, string] | null {
  const lifted = (text: string): string => liftLines(text).map(withHeadings).join('\n');
  const runs = lineRuns(lifted(first), lifted(second));
  const own: [string, string] = [linesIn(runs, 'first'), linesIn(runs, 'second')];
  const [a, b] = own.map((text) => text.split('\n').sort().join('\n'));
  return a !== b && linesIn(runs, 'both') ? own : null;
}
