import { LIMITS } from '@/text/limits';
import type { Table } from '../table';
import type { Entry } from './entries';
import { isChatter, mayBeSomeone } from './names';
import { bayAnnounced, mayBePlace, placeName, saysGone, wardAnnounced } from './other-rows';

/** Where the rows above a patient say that they are. */
export interface Section {
  ward?: string;
  room?: string;
}

type Heading = ['ward' | 'bay', string];

/** A bed that needs its bay to tell it from others. "SR1" doesn't. */
const PLAIN_BED = /^((bed|سرير) )?(\p{N}{1,3}|\p{L})$/iu;

function plainHeading(
  { alone, correction, skip, text }: Entry,
  isKnown: (ward: string) => boolean,
): Heading | undefined {
  if (correction.as === 'ward') return ['ward', placeName(alone ?? text)];
  if (correction.as === 'bay') return ['bay', bayAnnounced(alone ?? text) ?? placeName(alone ?? text)];
  if (!alone || correction.as || skip === 'footer') return undefined;
  const bay = bayAnnounced(alone);
  if (bay !== null) return ['bay', bay];
  const ward = wardAnnounced(alone, !skip, isKnown);
  return ward ? ['ward', ward] : undefined;
}

/** Whether a row that was read as a name alone is more likely a ward's. */
function isNoName({ alone = '', doubt }: Entry, { isMessage }: Table): boolean {
  return (
    (doubt === 'unclear' || doubt === 'nameOnly') && (/ ward$/i.test(alone) || (!isMessage && !mayBeSomeone(alone)))
  );
}

/** In a list that is grouped by ward, a lone name above patients is a ward too, even one that isn't known here. */
function headingsAmong(
  entries: readonly Entry[],
  table: Table,
  isKnown: (ward: string) => boolean,
): Map<Entry, Heading> {
  const headings = new Map<Entry, Heading>();
  const others: Entry[] = [];
  let abovePatient = false;
  for (const entry of [...entries].reverse()) {
    const { alone, skip, correction } = entry;
    const heading = plainHeading(entry, isKnown);
    const unread = skip === 'notAPatient' || skip === 'noName' || skip === 'title' || (!skip && isNoName(entry, table));
    const inFirstCell = !!entry.row.cells[0] || !!entry.written.ward || !!entry.written.bed;
    if (heading) headings.set(entry, heading);
    else if (
      abovePatient &&
      unread &&
      inFirstCell &&
      alone &&
      !correction.as &&
      mayBePlace(alone, !table.isMessage && skip === 'notAPatient') &&
      !saysGone(alone)
    )
      others.push(entry);
    if (heading?.[0] !== 'bay' && skip !== 'headings' && (heading || skip !== 'emptyBed'))
      abovePatient = !skip && !heading;
  }
  const isGroup = ([{ line, alone = '' }, [kind, name]]: [Entry, Heading]): boolean =>
    kind === 'ward' && (line > (table.headingLine ?? Infinity) || alone.length <= name.length + 1);
  const firstLine = entries.find(({ skip }) => !skip)?.line ?? 0;
  // A message heads its groups with all sorts of words. They are places if the beds start again under them.
  const beds = entries.flatMap(({ skip, written }) => (!skip && written.bed) || []);
  const headedFromTop =
    (!table.isMessage || new Set(beds).size < beds.length) && others.length > 1 && others.at(-1)!.line < firstLine;
  if (headedFromTop || [...headings].some(isGroup)) {
    for (const entry of others) headings.set(entry, ['ward', placeName(entry.alone!)]);
  }
  return headings;
}

/** Reports give a ward or a bay only on the first row of its group. */
function fillDown(entries: readonly Entry[], role: keyof Section, sections: Map<Entry, Section>): void {
  const rows = entries.filter(({ skip }) => !skip || skip === 'emptyBed');
  const values = rows.map(({ written }) => written[role]);
  if (!values[0] || values.some((value, at) => value && value === values[at - 1])) return;
  const oneGroup = values.filter(Boolean).length === 1;
  let last: string | undefined;
  let ward: string | undefined;
  for (const entry of rows) {
    const own = entry.written[role];
    // A bay ends with its ward.
    const within = entry.written.ward ?? sections.get(entry)?.ward ?? ward;
    last = own ?? (role === 'room' && within !== ward ? undefined : last);
    ward = within;
    if (own || !last || entry.skip || (role === 'room' && !PLAIN_BED.test(entry.written.bed ?? ''))) continue;
    sections.set(entry, { ...sections.get(entry), [role]: last });
    if (oneGroup) entry.remarks.push({ role, written: last, cause: 'fromAbove' });
  }
}

/** Marks the headings among `entries` as such, and gives each patient's section. */
export function sectionsOf(
  entries: readonly Entry[],
  table: Table,
  isKnown: (ward: string) => boolean,
): Map<Entry, Section> {
  const headings = headingsAmong(entries, table, isKnown);
  const sections = new Map<Entry, Section>();
  const underStrangeLine: [Entry, string][] = [];
  let [ward, bay, strangeLine, amongLeavers] = ['', '', '', false];

  const bedsSeen = new Set<string>();

  for (const [at, entry] of entries.entries()) {
    const [kind, name = ''] = headings.get(entry) ?? [];
    entry.skip = kind ?? entry.skip;
    if (kind === 'ward')
      [ward, bay, strangeLine, amongLeavers] = [name.length > LIMITS.areaName ? '' : name, '', '', false];
    else if (kind === 'bay') bay = name;
    else if (entry.alone && saysGone(entry.alone)) amongLeavers = true;
    else if (!entry.skip) {
      if (amongLeavers) entry.doubt ??= 'gone';
      sections.set(entry, { ward, room: PLAIN_BED.test(entry.written.bed ?? '1') ? bay : '' });
      // "6B" alone reads as an empty bed, but is a ward if the beds start again under it.
      const bedRepeats =
        !!entry.written.bed && bedsSeen.size === bedsSeen.add([ward, bay, entry.written.bed].join()).size;
      if ((bedRepeats || entry.written.bed === '1') && entries[at - 1]?.skip === 'emptyBed')
        strangeLine = entries[at - 1]!.alone ?? strangeLine;
      if (ward && strangeLine && !entry.written.ward) underStrangeLine.push([entry, strangeLine]);
    }
    const unexplained = !kind && !entry.correction.as && (entry.skip === 'notAPatient' || (!entry.skip && entry.doubt));
    if (unexplained && entry.alone && !amongLeavers && !isChatter(entry.alone.slice(0, LIMITS.patientName)))
      strangeLine = entry.alone;
  }

  // One heading above everybody is the list's title, and sends nobody elsewhere.
  const chosen = entries.some(({ correction }) => correction.as === 'ward');
  const isTitle = !chosen && new Set([...sections.values()].map((section) => section.ward)).size <= 1;
  if (!isTitle || [...headings.keys()].some(({ line }) => line > (table.headingLine ?? Infinity))) {
    for (const [{ remarks }, written] of underStrangeLine) remarks.push({ written, cause: 'maybeHeading' });
  }
  if (isTitle) {
    for (const section of sections.values()) section.ward = '';
    for (const entry of headings.keys()) if (entry.skip === 'ward') entry.skip = 'title';
  }
  if (!table.isMessage) for (const role of ['ward', 'room'] as const) fillDown(entries, role, sections);
  return sections;
}
