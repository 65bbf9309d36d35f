import { diffArrays } from 'diff/lib/diff/array.js';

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
