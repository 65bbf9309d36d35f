import { documentHtml, safetyLine, sheet, type PrintContext } from '@/documents/document-frame';
import { fields, markup, paragraphs, type Markup } from '@/documents/markup';
import { filledLines, sectionText } from '@/documents/record-text';
import type { PageSetup } from '@/ports/print';
import { FLAG_REASONS, FLAGS } from '@/tables/patient-fields';
import { blockFacts, type AreaHandover, type Block } from './blocks';
import type { HandoverContext } from './handover-text';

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
.list .problems bdi { display: inline-block; vertical-align: top }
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

function rowHtml(block: Block, { words, now }: PrintContext): Markup {
  const { patient, entries } = block;
  const flags = FLAGS.filter((flag) => patient[flag]).map(
    (flag) => markup`<div><span class="severity ${FLAG_CLASSES[flag]}">${words.patients.flags[flag]}</span>
<bdi>${patient[FLAG_REASONS[flag]]}</bdi></div>`,
  );
  return markup`<tr>
<td><h2><bdi>${patient.bed ?? '–'}</bdi></h2><span class="box"></span></td>
<td><h2><bdi>${patient.name}</bdi></h2>${fields(blockFacts(block, { words, now }))}${safetyLine(patient, words)}</td>
<td>${flags}<b><bdi>${patient.diagnosis}</bdi></b><div class="problems">${fields(filledLines(sectionText(patient, 'problems', words)))}</div></td>
<td class="tasks">${paragraphs(entries.actionList.generated, words)}</td>
</tr>`;
}

/** The paper list: the records as they stand, without handover edits, and with a box to tick and room to write. */
export function listHtml(areas: readonly AreaHandover[], context: PrintContext & HandoverContext): string {
  const { words, paper, flaggedOnly } = context;
  const { title, patient, problems, jobs } = words.documents.list;
  const body = areas.map(({ areaName, blocks }) => {
    const table = markup`<table class="list">
<colgroup><col style="width: ${bedColumnWidth(blocks)}pt"><col style="width: 28%"><col style="width: 33%"><col></colgroup>
<thead><tr>${[words.patients.details.bed, patient, problems, jobs].map((head) => markup`<th>${head}</th>`)}</tr></thead>
<tbody>${blocks.map((block) => rowHtml(block, context))}</tbody>
</table>`;
    const facts = [words.areas.patients(blocks.length), !!flaggedOnly && words.handover.flaggedOnly];
    return sheet({ subject: areaName, kind: title, facts }, table, context);
  });
  return documentHtml({ title, style: listStyle(paper), body }, context);
}
