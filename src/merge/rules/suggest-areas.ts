import type { BackupKind } from '@/backup-file/header';
import type { Area } from '@/db/schema';
import { fold } from '@/text/fold';
import type { IncomingArea, IncomingPatient } from './preview';

interface KnownAreas {
  stored: readonly Area[];
  aliases: ReadonlyMap<string, string>;
  deleted: ReadonlySet<string>;
}

function commonest(ids: readonly string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const id of ids) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** A full backup keeps its areas, bar those deleted here. For the rest this finds the likeliest choice. */
export function suggestAreas(
  kind: BackupKind,
  incoming: readonly Area[],
  everyone: readonly IncomingPatient[],
  { stored, aliases, deleted }: KnownAreas,
): IncomingArea[] {
  const ifStored = (id: string | undefined): string | undefined => stored.find((mine) => mine.id === id)?.id;
  const others = stored.filter((mine) => !incoming.some(({ id }) => id === mine.id));

  return incoming.flatMap((row) => {
    const patients = everyone.filter(({ theirs }) => theirs.areaId === row.id);
    const [itself, lastChosen] = [ifStored(row.id), ifStored(aliases.get(row.id))];
    const namesake = others.find(({ name }) => fold(name) === fold(row.name))?.id;
    const wasDeleted = !itself && (deleted.has(row.id) || deleted.has(aliases.get(row.id) ?? ''));
    const choosable = kind === 'share' || wasDeleted;
    if (kind === 'share' && patients.length === 0) return [];
    const suggested = choosable
      ? (lastChosen ?? itself ?? namesake ?? commonest(patients.flatMap(({ match }) => match?.mine.areaId ?? [])))
      : (itself ?? lastChosen ?? namesake);
    return { row, patients: patients.length, choosable, deleted: wasDeleted, suggested: suggested ?? null };
  });
}
