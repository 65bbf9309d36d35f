import { isChatter, isNameWord, isOtherTalk, mayBeSomeone } from '../read/names';
import { isFooter, mayBePlace, saysGone } from '../read/other-rows';
import type { Role, SkipReason } from '../table';
import { Block } from './block';
import { isLikeOtherBeds, type Layout } from './layout';
import type { Line } from './lines';
import { readDetails } from './sentence';

/** A line that belongs to no patient. */
export interface Aside {
  first: Line;
  skip: SkipReason;
}

interface Spot {
  line: Line;
  next?: Line;
  /** The patient above. */
  open?: Block;
  layout: Layout;
}

const isItem = ({ marker }: Line, { markers }: Layout): boolean => !!marker && !markers.has(marker);

/** "T2" or "O2" alone on a line is a bed only where beds are written so. */
function givesDetails(line: Line, layout: Layout): boolean {
  if (line.kind !== 'details' || line.bed !== 'bare') return line.kind === 'details';
  return layout.bareBeds && !isItem(line, layout) && (layout.bareNames || isLikeOtherBeds(line.written, layout));
}

/** Whether a line that names a ward or a room says where the patient above is. */
function placesOpenBlock({ line: { place, parted, label }, open, layout }: Spot): boolean {
  if (!place || !open || parted || open.clashes(place)) return false;
  return layout.trailing.some((role) => place[role]) && (!place.ward || !!label || mayBePlace(place.ward));
}

function isHeading({ line, next, open, layout }: Spot): boolean {
  const { body, label, parted, place } = line;
  if (saysGone(body)) return true;
  if (!place || !open || parted) return !!place;
  // "Bed 1", "Ward: 5" and then the name.
  if (isItem(line, layout) || (!!label && !open.written.name && !next?.bed)) return false;
  const abovePatient =
    !!next &&
    (!!next.place ||
      startsPatient({ line: next, open, layout }) ||
      (layout.bareNames && mayBeSomeone(next.written.name)));
  return abovePatient && (!place.ward || !!label || mayBePlace(place.ward));
}

/** Whether the line gives the name for a bed or number that stands above it. */
function namesOpenBlock({ line, open, layout }: Spot): boolean {
  const { kind, parted, written } = line;
  if (!open?.inHeader || !written.name || open.clashes(written) || (parted && layout.leading.length === 0))
    return false;
  if (open.written.firstName ?? open.written.lastName) return false;
  return kind === 'person' || mayBeSomeone(written.name) || (layout.leading.length > 0 && isNameWord(written.name));
}

function startsPatient({ line, next, open, layout }: Spot): boolean {
  const { kind, written, bed, marker, parted } = line;
  if (kind === 'person') return true;
  if (kind === 'labelled') return !open;
  if (givesDetails(line, layout)) {
    if (!open || open.clashes(written) || (parted && layout.paragraphs)) return true;
    return layout.leading.some((role) => written[role]) && (!!open.written.name || !open.inHeader);
  }
  const { name } = written;
  if (!name) return false;
  const someone = mayBeSomeone(name);
  const likeOtherBeds = !!bed && isLikeOtherBeds(written, layout);
  if (!open) return someone || (!isOtherTalk(name) && (!!bed || (!!marker && isNameWord(name))));
  if (isItem(line, layout)) return false;
  if (bed) return someone || (likeOtherBeds && (layout.bareBeds || (isNameWord(name) && !isOtherTalk(name))));
  if (layout.bareNames && !layout.bedFirst && next?.kind === 'details' && open.clashes(next.written)) {
    return isNameWord(name);
  }
  if (open.expects(line)) return false;
  if (marker && (line.number || isNameWord(name))) return true;
  if (!someone) return kind === 'likely' && !layout.bedFirst && !layout.blocks;
  if (layout.bareNames && !layout.bedFirst && next?.kind === 'details') return true;
  if (kind === 'likely' || parted || !layout.blocks) return true;
  if (layout.diagnosisBelow && open.awaitsDiagnosis(line)) return false;
  // In a script with no capitals any few words look like a name, so there the layout alone decides.
  return /\p{Lu}/u.test(name) || !(layout.bedFirst || !layout.markers.has(''));
}

/** A greeting, a footer, or what may be the heading of the patients below. */
function isAside({ line, next, open, layout }: Spot): boolean {
  const { body, kind, parted, text } = line;
  if (!open) return true;
  if (kind === 'labelled' || kind === 'details' || open.expects(line) || isItem(line, layout)) return false;
  if (layout.diagnosisBelow && open.awaitsDiagnosis(line)) return false;
  const abovePatient = !!next && startsPatient({ line: next, open, layout });
  if (!abovePatient && next && !next.parted && !isChatter(next.body)) return false;
  if (isFooter(body) && (parted || !/^(notes?|source):/i.test(body))) return true;
  if (parted && (kind === 'date' || (isChatter(body) && body.split(' ').length < 6))) return true;
  if (!abovePatient) return !next && /^(thank|cheers|regards|شكر)/i.test(body);
  const standsOut = parted || /^([*_=]|#+ )|:$/.test(text) || (!layout.blocks && !open.awaitsDiagnosis(line));
  return standsOut && (mayBePlace(body) || text.endsWith(':'));
}

/** A bed at the very end of one patient, where the next has none, may be the next one's. */
function doubtStrayDetails(blocks: readonly Block[]): void {
  for (const [at, block] of blocks.entries()) {
    const [last, next] = [block.lines.at(-1)!, blocks[at + 1]];
    if (!next || next.first.parted || last.kind !== 'details' || block.inHeader) continue;
    const lacks = (role: Role): boolean => !!last.written[role] && !next.written[role];
    if (!next.first.bed && (lacks('bed') || lacks('mrn'))) [block.doubt, next.doubt] = ['between', 'between'];
  }
}

/** Shares a message's lines out among its patients. */
export function groupLines(lines: readonly Line[], layout: Layout): (Block | Aside)[] {
  const groups: (Block | Aside)[] = [];
  let open: Block | undefined;
  const setAside = (first: Line, skip: SkipReason): undefined => void groups.push({ first, skip });

  for (const [at, line] of lines.entries()) {
    const spot: Spot = { line, next: lines[at + 1], open, layout };
    // Under "Bed 1 Rosa Keane", "84F Heart Block" is her age and diagnosis.
    const further =
      open?.inHeader && open.written.name && layout.bedFirst && !line.parted && !line.bed && readDetails(line.body);

    if (line.kind === 'tooLong') open = setAside(line, 'tooLong');
    else if (line.starts) groups.push((open = Object.assign(new Block(line, layout), { doubt: 'unclear' })));
    else if (open && placesOpenBlock(spot)) open.addDetails(line, line.place);
    else if (isHeading(spot)) open = setAside(line, 'notAPatient');
    else if (open && further && line.kind !== 'details' && !open.clashes(further)) {
      if (mayBeSomeone(line.written.name)) open.doubt = 'unclear';
      open.addDetails(line, further);
    } else if (open && namesOpenBlock(spot)) {
      if (layout.leading.length === 0) open.doubt = 'between';
      open.addDetails(line);
    } else if (startsPatient(spot)) groups.push((open = new Block(line, layout)));
    else if (!open || isAside(spot)) open = setAside(line, line.kind === 'date' ? 'title' : 'notAPatient');
    else if (givesDetails(line, layout)) open.addDetails(line);
    else open.addText(line);
  }
  doubtStrayDetails(groups.filter((group) => group instanceof Block));
  return groups;
}
