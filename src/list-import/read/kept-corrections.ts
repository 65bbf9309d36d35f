import type { Table } from '../table';
import type { Correction, Corrections } from './entries';

/** Under each row's own text, and with lines counted from the row's, so that they outlast edits to the rest of the list. */
export type KeptCorrections = Readonly<Partial<Record<string, Correction & { above?: string }>>>;

/** By line. Rows that read the same are told apart by their order. */
function rowKeys({ rows }: Table): Map<number, string> {
  const counts = new Map<string, number>();
  return new Map(
    rows.map(({ line, cells, text = cells.join('\t') }) => {
      counts.set(text, (counts.get(text) ?? 0) + 1);
      return [line, `${counts.get(text)} ${text}`];
    }),
  );
}

function shifted({ edit, ...others }: Correction, by: number): Correction {
  return { ...others, edit: edit && { ...edit, lines: edit.lines.map((line) => line + by) } };
}

export function correctionsTo(table: Table, kept: KeptCorrections): Corrections {
  if (Object.keys(kept).length === 0) return {};
  return Object.fromEntries(
    [...rowKeys(table)].flatMap(([line, key], index, all) => {
      if (!kept[key]) return [];
      const { above, ...correction } = kept[key];
      // A join must not pass to a patient who has since been typed in between.
      if (correction.as === 'joined' && above !== all[index - 1]?.[1]) delete correction.as;
      return [[line, shifted(correction, line)]];
    }),
  );
}

export function withCorrection(table: Table, kept: KeptCorrections, line: number, more: Correction): KeptCorrections {
  const keys = rowKeys(table);
  const [key, above] = [keys.get(line), [...keys].findLast(([each]) => each < line)?.[1]];
  if (!key) return kept;
  return { ...kept, [key]: { ...shifted({ ...correctionsTo(table, kept)[line], ...more }, -line), above } };
}
