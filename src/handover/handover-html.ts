import { documentHtml, safetyLine, sheet, type PrintContext } from '@/documents/document-frame';
import { fields, markup, paragraphs, type Markup } from '@/documents/markup';
import { bedText, identityFacts } from '@/documents/record-text';
import { calendarDate } from '@/time/calendar';
import { outgoingSeverity, outgoingText, type AreaHandover, type Block, type WrittenField } from './blocks';
import { tally, type HandoverContext } from './handover-text';

const STYLE = `
.block { margin-bottom: 6pt; border: var(--rule); break-inside: avoid }
.block.unstable { border: 1.5pt solid }
.block td { padding: 3pt 6pt }
.block thead td { background: var(--well) }
.block tbody td { border-top: var(--rule) }
.block td + td { border-inline-start: var(--rule) }
.block h2 { display: inline; margin-inline-end: 8pt; font-size: 10.5pt }
.synthesis { display: flex; align-items: baseline; gap: 8pt }
.synthesis div { flex: 1 }`;

/** A table, so that a block too long for one page names its patient again on the next. */
function blockHtml(block: Block, { words, now }: PrintContext): Markup {
  const { patient, entries } = block;
  const severity = outgoingSeverity(block);
  const written = (field: WrittenField): Markup =>
    markup`<h3>${words.handover.fields[field]}</h3><div>${paragraphs(outgoingText(entries[field], words))}</div>`;
  return markup`<table class="block ${severity}">
<thead><tr><td colspan="3">
<div class="spread">
<div><h2>${fields([bedText(patient, words), patient.name])}</h2> ${fields(identityFacts(patient, calendarDate(now), words))}</div>
<span class="severity ${severity}">${words.handover.severities[severity]}</span>
</div>
${safetyLine(patient, words)}
</td></tr></thead>
<tbody>
<tr><td>${written('summary')}</td><td class="tasks">${written('actionList')}</td><td>${written('situationAwareness')}</td></tr>
<tr><td colspan="3"><div class="synthesis">${written('synthesis')}</div></td></tr>
</tbody>
</table>`;
}

export function handoverHtml(areas: readonly AreaHandover[], context: PrintContext & HandoverContext): string {
  const { title } = context.words.handover;
  const body = areas.map(({ areaName, blocks }) =>
    sheet(
      { subject: areaName, kind: title, facts: tally(blocks, context) },
      blocks.map((block) => blockHtml(block, context)),
      context,
    ),
  );
  return documentHtml({ title, style: STYLE, body }, context);
}
