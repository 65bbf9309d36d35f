import { isNameWord, mayBeSomeone } from '../read/names';
import type { Role, Written } from '../table';
import type { Line } from './lines';
import { mentionsAmong, type Mention } from './mentions';

/** How a message is laid out. It is decided once, from all its lines, and each line is then read in its light. */
export interface Layout {
  /** The bullets or numbering that patients have. Any other marks an item beneath a patient. */
  markers: ReadonlySet<string>;
  /** Details that stand on a line of their own above the name, and so start a patient. */
  leading: Role[];
  /** Those lines could as well belong to the patient above them as to the one below. */
  unsure: boolean;
  /** Names stand alone on a line, with no label. */
  bareNames: boolean;
  bedFirst: boolean;
  bareBeds: boolean;
  /** The letters that beds start with. */
  bedPrefixes: ReadonlySet<string>;
  /** A line that names one of these is a detail of the patient above it, and no heading for those below. */
  trailing: ('ward' | 'room')[];
  /** Empty lines separate the patients. */
  paragraphs: boolean;
  /** Patients take several lines. */
  blocks: boolean;
  diagnosisBelow: boolean;
  /** From this line on, a label after an empty line may be the whole list's and not the last patient's. */
  closingFrom: number;
  speaksOfAnother(text: string, own: Written): Mention;
  /** Patients' first lines give an age or an MRN. */
  identified: boolean;
  diagnosed: boolean;
  surnameFirst: boolean;
  lowerCase: boolean;
}

const DETAILS = ['bed', 'room', 'mrn', 'ageYears'] as const;

/** Oxygen, the third day of a drug, and the like. */
const WARD_SHORTHAND = /^(o2|b12|t[12]|(pod|d|x)\d+)$/i;

const isFreeText = (line?: Line): boolean => line?.kind === 'free' || WARD_SHORTHAND.test(line?.written.bed ?? '');

const prefixOf = (bed = ''): string => /^\p{L}*/u.exec(bed)![0].toLowerCase();

/** Whether a number or code that starts a line is written as this message's beds are. */
export function isLikeOtherBeds({ bed = '', name = '' }: Written, { bedPrefixes }: Layout): boolean {
  const prefix = prefixOf(bed);
  if (WARD_SHORTHAND.test(bed)) return bedPrefixes.has(prefix) && isNameWord(name);
  return prefix ? [...bedPrefixes].some(Boolean) : bedPrefixes.has('');
}

const most = <Item>(items: readonly Item[], test: (item: Item) => unknown): boolean =>
  items.filter(test).length * 2 > items.length;

/** Whether a name is next to a line on one side, within its paragraph and with only other details between. */
function nameBeside(lines: readonly Line[], from: number, step: 1 | -1, isName: (line: Line) => boolean): boolean {
  for (let at = from + step; lines[at] && Math.abs(at - from) <= DETAILS.length + 1; at += step) {
    if (lines[step === 1 ? at : at + 1]!.parted) return false;
    if (lines[at]!.kind !== 'details') return isName(lines[at]!);
  }
  return false;
}

/** Whether a detail that has its own line comes before its patient's name. Wrong, it would shift the whole list. */
function orderOf(role: Role, lines: readonly Line[], bareNames: boolean): Record<'leads' | 'unsure', boolean> {
  const isName = ({ kind, written, bed }: Line): boolean =>
    !bed && !written[role] && (kind === 'person' || ((bareNames || kind === 'likely') && mayBeSomeone(written.name)));
  const placesOf = (test: (line: Line) => unknown): number[] => lines.flatMap((line, at) => (test(line) ? at : []));
  const [details, names] = [placesOf(({ kind, written }) => kind === 'details' && written[role]), placesOf(isName)];
  if (details.length === 0 || names.length === 0) return { leads: details.length > 0 && role === 'bed', unsure: false };

  const [above = 0, below = 0] = ([-1, 1] as const).map(
    (step) => details.filter((at) => nameBeside(lines, at, step, isName)).length,
  );
  const tied = role === 'bed' && above === below && above > 0;
  const parted = lines.filter((line) => line.parted).length >= Math.max(details.length - 1, 1);
  if (bareNames) return { leads: below > above, unsure: tied && !parted };
  const [opens, closes] = [details[0]! < names[0]!, details.at(-1)! > names.at(-1)!];
  if (opens !== closes) return { leads: opens, unsure: false };
  const leads = above === below ? opens : below > above;
  return { leads, unsure: !parted && (leads !== opens || tied) };
}

export function layoutOf(lines: readonly Line[]): Layout {
  const entries = lines.map((line, at) => ({ ...line, at }));
  const named = entries.filter(({ written }) => mayBeSomeone(written.name));
  const people = entries.filter(({ kind }) => kind === 'person');
  const likely = named.filter(({ kind }) => kind === 'likely');
  const details = entries.filter(({ kind }) => kind === 'details');
  const bareNames =
    people.length + likely.length === 0 ||
    details.filter(({ bed }) => bed).length > 2 * (people.length + likely.length);
  const orders = DETAILS.map((role) => ({ role, ...orderOf(role, lines, bareNames && people.length === 0) }));
  const bedLeads = orders[0]!.leads;
  const besideDetails = named.filter(({ at }) => (bedLeads ? lines[at - 1]?.bed : lines[at + 1]?.kind === 'details'));
  const firsts = [people, likely, besideDetails, named].find((each) => each.length > 0) ?? [];
  const firstPlaces = new Set(firsts.map(({ at }) => at));

  const belowDetails = (from: number): Line | undefined => {
    const offset = lines.slice(from + 1, from + DETAILS.length + 2).findIndex(({ kind }) => kind !== 'details');
    const line = offset < 0 || firstPlaces.has(from + 1 + offset) ? undefined : lines[from + 1 + offset];
    return line?.parted ? undefined : line;
  };
  const hasPartedLabel = (first: number): boolean =>
    lines.slice(firsts[first]!.at, firsts[first + 1]?.at).some(({ kind, parted }) => kind === 'labelled' && parted);
  const markers = [...new Set(firsts.map(({ marker }) => marker))];
  const bedFirst = most(firsts, ({ bed }) => bed) || bedLeads;
  function trails(role: 'ward' | 'room'): boolean {
    const places = entries.filter(({ place }) => place?.[role] !== undefined);
    const below = places.filter(({ at, parted }) => at > (firsts[0]?.at ?? at) && !parted);
    const closes = (below.at(-1)?.at ?? -1) > Math.max(firsts.at(-1)?.at ?? 0, likely.at(-1)?.at ?? 0);
    if (below.length < places.length) return closes && below.length >= Math.max(firsts.length, 2);
    return (
      most(below, ({ label }) => label) ||
      (below.length * 2 >= firsts.length && (closes || (!bedFirst && below.length > 1)))
    );
  }
  return {
    markers: new Set(
      markers.filter((each) => firsts.filter(({ marker }) => marker === each).length * 4 > firsts.length),
    ),
    leading: orders.flatMap(({ role, leads }) => (leads ? role : [])),
    unsure: orders.some(({ unsure }) => unsure),
    bareNames,
    bedFirst,
    bareBeds: firsts.some(({ bed }) => bed === 'bare') || (bareNames && most(details, ({ bed }) => bed !== 'worded')),
    bedPrefixes: new Set(firsts.flatMap(({ bed, written }) => (bed ? prefixOf(written.bed) : []))),
    trailing: (['ward', 'room'] as const).filter(trails),
    paragraphs: firsts.length > 1 && most(firsts.slice(1), ({ parted }) => parted),
    blocks: most(firsts, ({ at }) => belowDetails(at)),
    diagnosisBelow: most(firsts, ({ at, written }) => !written.diagnosis && isFreeText(belowDetails(at))),
    closingFrom: most([...firsts.keys()], hasPartedLabel) ? Infinity : (firsts.at(-1)?.line ?? Infinity),
    speaksOfAnother: mentionsAmong(firsts.map(({ written }) => written)),
    identified: most(firsts, ({ written }) => written.ageYears ?? written.mrn),
    diagnosed: most(firsts, ({ written }) => written.diagnosis),
    lowerCase: most(firsts, ({ written: { name = '' } }) => /^\p{Ll}/u.test(name)),
    surnameFirst: firsts.length === 1 || most(firsts, ({ written }) => written.name?.includes(',')),
  };
}
