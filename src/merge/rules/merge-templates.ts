import type { Template } from '@/db/schema';
import { contains } from '@/earlier-versions/lost-text';

function beats(theirs: Template, mine: Template): boolean {
  if (theirs.edited !== mine.edited) return theirs.edited;
  // Two unedited defaults read the same, and the first to be seeded is the one that a restore brings back.
  return theirs.edited ? theirs.updatedAt > mine.updatedAt : theirs.createdAt < mine.createdAt;
}

/**
 * The templates to write. An edited one that loses has no patient to be an earlier version of, so `setAside` makes it
 * a template of its own.
 */
export function mergeTemplates(
  stored: readonly Template[],
  incoming: readonly Template[],
  setAside: (loser: Template) => Template,
): Template[] {
  const winners = new Map(stored.map((mine) => [mine.id, mine]));
  const losers: Template[] = [];
  for (const theirs of incoming) {
    const mine = winners.get(theirs.id);
    const theirsWins = !mine || beats(theirs, mine);
    const loser = theirsWins ? mine : theirs;
    if (theirsWins) winners.set(theirs.id, theirs);
    if (loser?.edited) losers.push(loser);
  }
  const kept = [...winners.values()];
  const unkept = losers.filter((loser) => !kept.some(({ body }) => contains(body, loser.body)));
  return [...kept.filter((each) => !stored.includes(each)), ...unkept.map(setAside)];
}
