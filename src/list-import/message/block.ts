import { isSafetyField } from '@/tables/patient-fields';
import { isPlaceholder } from '../read/cell-values';
import { mayBeSomeone } from '../read/names';
import { requireWithin } from '../refusal';
import { roleOfHeading } from '../source/headings';
import { isProse, withPart, type Doubt, type Role, type Written } from '../table';
import { safetyIn, takeClauses } from './clauses';
import { isPlainMarker } from './decoration';
import type { Layout } from './layout';
import type { Line } from './lines';
import { statesAgeLater } from './marks';
import { mayIntroduce } from './mentions';

/** One patient's lines, and what they say. Whatever can't be placed with confidence is kept as `unplaced`. */
export class Block {
  readonly lines: Line[];
  readonly guessed = new Set<Role>();
  written: Written;
  /** What the lines below the first say. */
  rest: Written = {};
  doubt?: Doubt;
  /** Only the name and details have come so far. */
  inHeader: boolean;
  /** The label that the next lines may stand under. */
  private heading?: { role: Role; bare: boolean; items: Line[] };
  /** After a line that may be about someone else, nothing more goes into this patient's fields. */
  private adrift = false;

  constructor(
    readonly first: Line,
    private readonly layout: Layout,
  ) {
    this.lines = [first];
    const { jobs, ...others } = first.written;
    const doubted = jobs && layout.speaksOfAnother(jobs, others);
    this.written = doubted ? withPart(others, { unplaced: jobs }) : { ...first.written };
    this.inHeader = first.kind !== 'labelled';
  }

  /** Whether the line gives a bed, name or other single value that this patient has already. */
  clashes(written: Written): boolean {
    return (Object.keys(written) as Role[]).some((role) => !isProse(role) && this.written[role]);
  }

  /** Whether the line is the next item under a label such as "Plan:". */
  expects(line: Line): boolean {
    if (!this.heading) return false;
    const { role, bare, items } = this.heading;
    const last = items.at(-1);
    if (line.parted && (last || !bare)) return false;
    if (line.number && this.layout.markers.has(line.marker)) return +line.number === Number(last?.number ?? 0) + 1;
    if (line.marker && this.layout.markers.has(line.marker)) return false;
    if (last)
      return (
        line.marker === last.marker && (!!line.marker || !(isSafetyField(role) || mayBeSomeone(line.written.name)))
      );
    return (
      bare ||
      (!!line.marker && !isSafetyField(role) && role !== 'diagnosis' && role !== 'results' && role !== 'unplaced')
    );
  }

  /** Whether a line in this place would be the diagnosis. */
  awaitsDiagnosis({ parted, marker }: Line): boolean {
    return this.inHeader && !!this.written.name && !this.written.diagnosis && !parted && !isPlainMarker(marker);
  }

  addDetails(line: Line, written = line.written): void {
    this.add(line, this.adrift || line.stamped ? { unplaced: line.body } : written);
  }

  addText(line: Line): void {
    const { kind, label, marker, parted, stamped } = line;
    const body = line.ticked ? `✓ ${line.body}` : line.body;
    const expected = kind !== 'labelled' && this.expects(line);
    const elsewhere = marker
      ? this.layout.markers.has(marker)
      : parted || mayIntroduce(body, this.awaitsDiagnosis(line));
    const mention = this.layout.speaksOfAnother(body, this.written);
    const closing = parted && line.line > this.layout.closingFrom;
    const stray =
      mention === 'plainly' || (kind === 'labelled' ? closing : (!expected && elsewhere) || statesAgeLater(body));
    // A second "Allergies:" is the surest sign that the start of a patient was missed.
    this.adrift ||= stamped || stray || (!!label && isSafetyField(label) && !!this.written[label]);

    if (this.adrift || mention) this.add(line, { unplaced: body });
    else if (kind === 'labelled') this.add(line, line.written);
    else this.add(line, takeClauses(body, expected ? this.heading!.role : this.roleOf(line)));

    if (expected) this.heading!.items.push(line);
    else if (kind === 'labelled')
      this.heading = { role: label!, bare: !line.written[label!] || body.endsWith(':'), items: [] };
    // What stands under a label that no field takes, such as "Stopped:", stays with that label.
    else
      this.heading =
        body.endsWith(':') || roleOfHeading(body) ? { role: 'unplaced', bare: true, items: [] } : undefined;
    this.inHeader = false;
  }

  /** Where a line with no label belongs. */
  private roleOf(line: Line): Role {
    if (line.kind === 'date' || safetyIn(line.body) || /^[^:\d]{1,25}:/.test(line.body)) return 'unplaced';
    if (isPlainMarker(line.marker)) {
      const { allergies = '', diagnosis } = this.written;
      const mayBeAllergen = this.heading?.role === 'allergies' && !isPlaceholder(allergies) && !safetyIn(allergies);
      if (!diagnosis || mayBeAllergen) this.guessed.add('jobs');
      return 'jobs';
    }
    if (!this.awaitsDiagnosis(line)) return 'unplaced';
    const nameLike = mayBeSomeone(line.written.name) && /\p{Lu}/u.test(line.body);
    if (!this.layout.diagnosisBelow || nameLike) this.guessed.add('diagnosis');
    return 'diagnosis';
  }

  private add(line: Line, part: Written): void {
    requireWithin('rows', this.lines.push(line));
    this.written = withPart(this.written, part);
    this.rest = withPart(this.rest, part);
  }
}
