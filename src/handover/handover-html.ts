import { WRITTEN_FIELDS } from '@/db/schema';
import { documentHtml, safetyLine, sheet, type PrintContext } from '@/documents/document-frame';
import { fields, markup, paragraphs, paragraphsAbout, type Markup } from '@/documents/markup';
import { bedText } from '@/patients/describe';
import { blockFacts, caveatOf, outgoingSeverity, type AreaHandover, type Block, type WrittenField } from './blocks';
import { tally } from './handover-text';

const COLUMNS = ['summary', 'actionList', 'situationAwareness'] as const;

const STYLE = `
article { padding-bottom: 6pt; break-inside: avoid }
.block { border: var(--rule) }
.block.unstable { border: 1.5pt solid }
.block td { padding: 3pt 6pt }
.block thead td { background: var(--well) }
.block tbody td { border-top: var(--rule) }
.block td + td { border-inline-start: var(--rule) }
.block h2 { display: inline; margin-inline-end: 8pt; font-size: 10.5pt }
.caveat { margin: 2pt 0; font-size: 7.5pt; font-weight: 700 }
.synthesis { display: flex; align-items: baseline; gap: 8pt }
.synthesis div { flex: 1 }`;

/** About as much as reads well in a third of the page's width. Longer text takes the full width. */
const COLUMN = { characters: 34, lines: 14 };

function fitsColumn(text: string): boolean {
  const wrapped = text.split('\n').map((line) => Math.max(1, Math.ceil(line.length / COLUMN.characters)));
  return wrapped.reduce((total, lines) => total + lines) <= COLUMN.lines;
}

/** A table, so that a block too long for one page names its patient again on the next. */
function blockHtml(block: Block, { words, now }: PrintContext): Markup {
  const { patient, entries } = block;
  const severity = outgoingSeverity(block);
  const textOf = (field: WrittenField): string => entries[field].value.trim();
  const written = paragraphsAbout(patient.name, WRITTEN_FIELDS.map(textOf), words);
  function cell(field: WrittenField, span: number): Markup {
    const caveat = caveatOf(entries[field], words);
    return markup`<td colspan="${span}"><div class="${field === 'actionList' ? 'tasks' : field}">
<h3>${words.handover.fields[field]}</h3><div>${written(textOf(field))}</div>
${caveat && markup`<div class="caveat">${caveat.warning}</div>${caveat.record && paragraphs(caveat.record, words)}`}
</div></td>`;
  }

  const fitsColumns = COLUMNS.every((field) => fitsColumn(textOf(field)));
  const rows = fitsColumns ? [COLUMNS.map((field) => cell(field, 1))] : COLUMNS.map((field) => cell(field, 3));
  const facts = blockFacts(block, { words, now });
  return markup`<table class="block ${severity}">
<thead><tr><td colspan="3">
<div class="spread">
<div><h2>${fields([bedText(patient, words), patient.name])}</h2> ${fields(facts)}</div>
<span class="severity ${severity}">${words.handover.severities[severity]}</span>
</div>
${safetyLine(patient, words)}
</td></tr></thead>
<tbody>${[...rows, cell('synthesis', 3)].map((cells) => markup`<tr>${cells}</tr>`)}</tbody>
</table>`;
}

export function handoverHtml(areas: readonly AreaHandover[], context: PrintContext): string {
  const { title } = context.words.handover;
  const body = areas.map((area) =>
    sheet(
      { subject: area.areaName, kind: title, facts: tally(area, context.words) },
      area.blocks.map((block) => markup`<article>${blockHtml(block, context)}</article>`),
      context,
    ),
  );
  return documentHtml({ title, style: STYLE, body }, context);
}
