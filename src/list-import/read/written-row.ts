import { isSafetyField } from '@/tables/patient-fields';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { readNameCell } from '../message/sentence';
import { roleOfHeading } from '../source/headings';
import { isProse, namesSomeone, withPart, type Column, type Role, type Written } from '../table';
import { isPlaceholder } from './cell-values';

/** Results and notes are remembered cell by cell, so an empty line keeps their cells apart. */
export const BETWEEN_CELLS = '\n\n';

const YES_OR_NO = /^(y|n|yes|no|true|false|x|✓|نعم|لا)$/i;
/** A number with any remark, or words alone: "84 (was 92)", "pending". */
const UNLABELLED = /^[<>]?-?\p{N}[\p{N}.,٫/]*(?: ?[^\s\p{N}]\S*)?(?: \(.*\))?$|^[^\p{N}\n]+$/u;
const WARD_AND_BED = /^(ward \w{1,12})[\s,/-]+(\S.*)$|^(\S.{0,30}?)[\s,/-]+bed (\S+)$/i;

/** Some cells mean nothing, or the opposite, without their heading: "Yes" under DNACPR, or 84 under Hb. */
function withHeading(role: Role, heading: string, text: string): string {
  if (!heading) return text;
  if (role === 'note' || (isSafetyField(role) && YES_OR_NO.test(text))) return `${heading.replace(/:$/, '')}: ${text}`;
  if (role === 'results') {
    const namesTest = !roleOfHeading(heading) && text.length < LIMITS.resultValue;
    return namesTest && UNLABELLED.test(text) ? `${heading} ${text}` : text;
  }
  const unit = role === 'ageYears' && !/\p{L}/u.test(text) && /month|week|day|شهر/i.exec(heading)?.[0];
  return unit ? `${text} ${unit}` : text;
}

/** "Ward 5 / Bed 3" and "Bay A Bed 3" each name two things. */
function withPlaceApart(written: Written): Written {
  const [, ...parts] = WARD_AND_BED.exec(written.bed?.slice(0, LIMITS.patientName).replace('\n', ' ') ?? '') ?? [];
  const [place, bed] = parts.filter(Boolean);
  const role = /^(bay|room|rm)\b/i.test(place ?? '') ? 'room' : 'ward';
  return place && !written[role] ? withPlaceApart({ ...written, [role]: place, bed }) : written;
}

/** What a row's cells say, by role. */
export function writtenIn(cells: readonly string[], columns: readonly Column[]): Written {
  const written: Written = {};
  columns.forEach(({ role, heading }, index) => {
    if (!role || !cells[index]) return;
    const text = cells[index].trim().replace(/^\*\*([^*]+)\*\*$/, '$1');
    // "None" means something under Allergies, and "Unknown" is a name on any emergency list.
    const keepsWords = (isProse(role) && role !== 'labels') || namesSomeone(role);
    if (isBlank(text) || (keepsWords ? /^([-–—]+|NULL)$/.test(text) : isPlaceholder(text))) return;
    const apart = role === 'results' || role === 'note';
    const cell = withHeading(role, heading, apart ? text.replace(/\n{2,}/g, '\n') : text);
    written[role] = written[role] ? written[role] + (apart ? BETWEEN_CELLS : '\n') + cell : cell;
  });
  const { name = '' } = written;
  const details =
    name.length <= LIMITS.diagnosis && /\n|(^|[^\p{L}\p{N}])\p{L}{0,3}\p{N}/u.test(name) ? readNameCell(name) : null;
  if (!details) return withPlaceApart(written);
  // A column of its own outranks the same detail beside the name.
  const more = Object.entries(details).filter(([role]) => isProse(role as Role) || !(role in written));
  return withPlaceApart(withPart({ ...written, name: details.name }, Object.fromEntries(more)));
}
