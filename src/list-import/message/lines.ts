import { westernDigits } from '@/text/fold';
import { spellingsOf } from '../read/date-spellings';
import { isOtherTalk, mayBeSomeone } from '../read/names';
import { bayAnnounced, wardAnnounced } from '../read/other-rows';
import { requireWithin } from '../refusal';
import { saysSomething } from '../source/find-table';
import { roleOfHeading, TITLE_ROWS } from '../source/headings';
import { isProse, LONGEST_LINE, namesSomeone, showsPerson, type Role, type Written } from '../table';
import { CLAUSES, hasOtherLabel, safetyIn, takeClauses } from './clauses';
import { undecorated, type Undecorated } from './decoration';
import { findMark, PLACES, WARD } from './marks';
import { readBuried, readDetails, readSentence } from './sentence';

const STRUCK = /(?<=^|[ *_])~~?([^\s~\d](?:[^~]*[^\s~])?|\d[^~]*[^\s~])~~?(?!\w)/g;
/** Labels that are plain even without their colon. */
const LOOSE_LABEL =
  /^(?:(plan|jobs|to ?do|tasks|meds|issues|problems|diagnosis|name|age|sex|allergy|resus|الخطة|المطلوب|التشخيص|الاسم)(?: ?[-–=] ?|$)|(dx|pmhx?|allergies)(?: ?[-–=] ?| (?![:/&])|$))/i;

/**
 * What a line could be, judged alone. `person` has a name and plain evidence, `likely` a name beside a bare number,
 * `details` a bed, age or MRN with no name, and `labelled` starts with the label of a text.
 */
type Kind = 'person' | 'likely' | 'details' | 'labelled' | 'free' | 'date' | 'tooLong';

export interface Line extends Undecorated {
  line: number;
  text: string;
  kind: Kind;
  /** What it says if it is a patient's first line. */
  written: Written;
  label: Role | null;

  /** Whether it starts with a bed, and how that is written: "Bed 4" or "4". */
  bed?: 'worded' | 'bare';
  /** The ward or room that it names, if it says nothing else. */
  place?: Written;
  /** An empty line or a chat stamp comes before it. */
  parted: boolean;
  /** Words that are struck through, and so left out of `body`. */
  struck: string[];
  /** Its patient comes after words that aren't understood. */
  buried?: boolean;
  /** Its name is struck through. */
  crossedOff?: boolean;
  /** The user has said that a patient starts here. */
  starts?: boolean;
}

function judged(body: string): Pick<Line, 'kind' | 'written' | 'label' | 'bed' | 'buried'> {
  const label = roleOfHeading(/^([^:]+):/.exec(body)?.[1] ?? '');
  if (hasOtherLabel(body)) return { kind: 'labelled', label: 'unplaced', written: takeClauses(body, 'unplaced') };
  if (label && isProse(label)) {
    return { kind: 'labelled', label, written: takeClauses(body.slice(body.indexOf(':') + 1), label) };
  }
  if (/\d.*\D.*\d/.test(westernDigits(body.slice(0, 60))) && Object.keys(spellingsOf(body)).length > 0) {
    return { kind: 'date', label, written: {} };
  }
  const [safety] = safetyIn(body.split(CLAUSES, 1)[0]!) ?? [];
  if (safety === 'allergies') return { kind: 'labelled', label: safety, written: takeClauses(body, 'unplaced') };
  const written = readSentence(body);
  const { name, ageYears = '' } = written;
  const buried = !/\p{L}/u.test(ageYears) && !label && !mayBeSomeone(name) && readBuried(body);
  if (buried) return { kind: 'person', label, written: buried, buried: true };
  const bare = !!written.bed && body.replace('#', '').startsWith(written.bed);
  const placed = (written.bed ?? written.room) && (findMark([...PLACES, WARD], body) || label === 'bed');
  const line = { label, written, bed: placed ? 'worded' : bare ? 'bare' : undefined } as const;

  if (namesSomeone(label)) return { ...line, kind: name ? 'person' : 'details' };
  if (!name)
    return { ...line, kind: label || (showsPerson(written) && !(bare && written.diagnosis)) ? 'details' : 'free' };
  if (placed) return { ...line, kind: 'person' };
  const details =
    !bare && !mayBeSomeone(name) && !(written.diagnosis && /^\p{Lu}\p{Ll}+$/u.test(name)) && readDetails(body);
  if (details) return { ...line, kind: 'details', written: details };
  if (!showsPerson(written)) return { ...line, kind: 'free' };
  const plain =
    (!!written.mrn && (bare || name.includes(' '))) ||
    /\p{L}/u.test(ageYears) ||
    (!bare && !!written.bed && mayBeSomeone(name));
  if (!bare && isOtherTalk(name) && !(name.includes(' ') && /\d ?\/?[MF]$/.test(ageYears)))
    return { ...line, kind: 'free' };
  return { ...line, kind: plain ? 'person' : 'likely' };
}

function placeIn(body: string, { kind, written, bed }: ReturnType<typeof judged>): Written | undefined {
  if (kind === 'labelled' || written.mrn || (bed === 'worded' && written.bed)) return undefined;
  if (kind === 'person' && /\p{L}/u.test(written.ageYears ?? '')) return undefined;
  const [room, ward] = [bayAnnounced(body), wardAnnounced(body)];
  return room === null ? (ward ? { ward } : undefined) : { room };
}

function lineOf(raw: string): Omit<Line, 'line' | 'parted'> {
  const text = raw.trim();
  if (text.length > LONGEST_LINE) return { ...lineOf(''), text, kind: 'tooLong' };
  const read = (source: string): Omit<Line, 'line' | 'parted' | 'struck'> => {
    const { body, ...marks } = undecorated(source);
    const labelled = marks.marker ? body : body.replace(LOOSE_LABEL, '$1$2: ');
    const verdict = judged(labelled.trim());
    return { text, body, ...marks, ...verdict, place: placeIn(body, verdict) };
  };
  const struck = [...raw.matchAll(STRUCK)].map((match) => match[1]!);
  const kept = read(raw.replace(STRUCK, ''));
  if (struck.length === 0) return { ...kept, struck };
  const whole = read(raw.replace(STRUCK, '$1'));
  const crossedOff = (whole.kind === 'person' || whole.kind === 'likely') && whole.written.name !== kept.written.name;
  return crossedOff ? { ...whole, struck: [], crossedOff } : { ...kept, struck };
}

/** The lines that say something. */
export function linesOf(raws: readonly string[], starts: readonly string[]): Line[] {
  let sentOn: string | undefined;
  const lines: Line[] = [];
  let [parted, stamped, people, lastPerson] = [false, false, 0, 0];
  for (const [index, raw] of raws.entries()) {
    const line = saysSomething(raw) ? lineOf(raw) : undefined;
    stamped ||= !!line?.stamped;
    if (line?.stamped) sentOn = line.sentOn;
    if (!line || (line.stamped && !line.body)) {
      parted = true;
      continue;
    }
    if (line.kind === 'person') requireWithin('rows', ++people - TITLE_ROWS);
    if (line.kind === 'person' || line.bed) lastPerson = lines.length;
    requireWithin('rows', lines.length - lastPerson - TITLE_ROWS);
    lines.push({
      ...line,
      line: index + 1,
      parted: parted || stamped,
      stamped,
      sentOn,
      starts: starts.includes(line.text),
    });
    [parted, stamped] = [false, false];
  }
  // Where every line has an empty one above it, that says nothing.
  const doubleSpaced = lines.length > 3 && lines.slice(1).every((line) => line.parted);
  return doubleSpaced ? lines.map((line) => ({ ...line, parted: line.stamped })) : lines;
}
