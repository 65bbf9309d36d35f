import type { PRINT_COLUMNS, Views } from '@/db/schema';
import { documentHtml, safetyLine, sheet, type PrintContext } from '@/documents/document-frame';
import { fields, markup, paragraphs, type Markup } from '@/documents/markup';
import { filledLines, fullTime, sectionText } from '@/documents/record-text';
import { flagLines } from '@/patients/describe';
import type { PageSetup } from '@/ports/print';
import { latestSets, resultText, setHeading, type ShownResult } from '@/results/latest';
import type { TextField } from '@/tables/patient-fields';
import { calendarDate } from '@/time/calendar';
import { blockFacts, type AreaHandover, type Block } from './blocks';

const ROWS_A_PAGE = 14;
/** The masthead and the column heads, in points. */
const HEAD_HEIGHT = 76;
const FLAG_CLASSES = { unstable: 'unstable', followFlag: 'watcher' };

// A row's height is a minimum: a long record makes its row taller, and is never cut.
const listStyle = ({ height, margin }: PageSetup): string => `
.masthead { margin-bottom: 0 }
.list { font-size: 7.5pt; line-height: 1.25 }
.list > tbody > tr { height: ${Math.floor((height - 2 * margin - HEAD_HEIGHT) / ROWS_A_PAGE)}pt; break-inside: avoid }
.list th, .list td { padding: 2pt 4pt; border-bottom: var(--rule) }
.list td + td { border-inline-start: var(--rule) }
.list th { background: var(--well) }
.list .problems bdi { display: inline-block; max-width: calc(100% - 7pt); vertical-align: top }
.list .medications p { padding-inline-start: 7pt; text-indent: -7pt }
.list h2 { font-size: 9pt }
.list .box { width: 9pt; height: 9pt; margin-top: 4pt }
.list .severity { padding: 0 2pt; border-width: 0.75pt; font-size: 6.5pt }`;

/** Wide enough for the longest word of any bed, at about 6.5 pt a bold character, so that none is broken. */
function bedColumnWidth(blocks: readonly Block[]): number {
  const lengths = blocks.flatMap(({ patient }) => (patient.bed ?? '').split(/\s/)).map((word) => word.length);
  return (
    10 +
    6.5 *
      Math.min(
        lengths.reduce((a, b) => Math.max(a, b), 4),
        20,
      )
  );
}

export interface ListContext extends PrintContext {
  columns?: Views['printColumns'];
  /** At least the latest of each label, for the results column. */
  results?: readonly ShownResult[];
}

function columnLines(
  column: (typeof PRINT_COLUMNS)[number],
  { patient }: Block,
  { words, now, results = [] }: ListContext,
): Markup[] {
  const section = (field: TextField): Markup =>
    markup`<div class="problems">${fields(filledLines(sectionText(patient, field, words)))}</div>`;
  if (column === 'history') return [section('pmh'), section('psh')];
  // Line for line, since a gap or an indent may be all that says which drugs a "Held" covers.
  if (column === 'medications') return paragraphs(sectionText(patient, column, words), words);
  const own = results.filter(({ patientId }) => patientId === patient.id);
  return latestSets(own, patient, now).map(
    (set) =>
      markup`<div class="problems"><b>${setHeading(set, (time) => fullTime(time, words), words)}</b> ${fields(set.results.map(resultText))}</div>`,
  );
}

function rowHtml(block: Block, context: ListContext): Markup {
  const { words, now, columns = [] } = context;
  const { patient, entries } = block;
  const flags = flagLines(patient, calendarDate(now), words).map(
    ({ flag, reason }) => markup`<div><span class="severity ${FLAG_CLASSES[flag]}">${words.patients.flags[flag]}</span>
<bdi>${reason}</bdi></div>`,
  );
  return markup`<tr>
<td><h2><bdi>${patient.bed ?? '–'}</bdi></h2><span class="box"></span></td>
<td><h2><bdi>${patient.name}</bdi></h2>${fields(blockFacts(block, { words, now }))}${safetyLine(patient, words)}</td>
<td>${flags}<b><bdi>${patient.diagnosis}</bdi></b><div class="problems">${fields(filledLines(sectionText(patient, 'problems', words)))}</div></td>
${columns.map((column) => markup`<td class="${column}">${columnLines(column, block, context)}</td>`)}
<td class="tasks">${paragraphs(entries.actionList.generated, words)}</td>
</tr>`;
}

/** The paper list: the records as they stand, without handover edits, and with a box to tick and room to write. */
export function listHtml(areas: readonly AreaHandover[], context: ListContext): string {
  const { words, paper, columns = [] } = context;
  const { title, patient, problems, jobs, columns: names } = words.documents.list;
  const heads = [words.patients.details.bed, patient, problems, ...columns.map((column) => names[column]), jobs];
  // The first and last columns hold the most, and share what these leave.
  const middleWidth = Math.floor(100 / (3.2 + 1.1 * columns.length));
  const body = areas.map(({ areaName, blocks, partial = [] }) => {
    const table = markup`<table class="list">
<colgroup><col style="width: ${bedColumnWidth(blocks)}pt"><col><col span="${1 + columns.length}" style="width: ${middleWidth}%"><col></colgroup>
<thead><tr>${heads.map((head) => markup`<th>${head}</th>`)}</tr></thead>
<tbody>${blocks.map((block) => rowHtml(block, context))}</tbody>
</table>`;
    const facts = [words.areas.patients(blocks.length), ...partial];
    return sheet({ subject: areaName, kind: title, facts }, table, context);
  });
  return documentHtml({ title, style: listStyle(paper), body }, context);
}
