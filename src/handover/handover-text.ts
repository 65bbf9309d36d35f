import { WRITTEN_FIELDS } from '@/db/schema';
import type { PrintContext } from '@/documents/document-frame';
import { fullTime, safetyFacts } from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { bedText } from '@/patients/describe';
import { isolate, joinFields } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { blockFacts, caveatOf, outgoingSeverity, type AreaHandover, type Block, type WrittenField } from './blocks';

type HandoverContext = Pick<PrintContext, 'words' | 'now'>;

/** A field may hold blank lines of its own, so it takes a rule to show where the next patient starts. */
const BETWEEN_PATIENTS = '\n\n----------\n';

/** "12 patients", "1 unstable", "2 watchers". */
export function tally({ blocks, partial = [] }: AreaHandover, words: Words): string[] {
  const counts = (['unstable', 'watcher'] as const).flatMap((severity) => {
    const patients = blocks.filter((block) => outgoingSeverity(block) === severity).length;
    return patients > 0 ? words.handover.tally[severity](patients) : [];
  });
  return [words.areas.patients(blocks.length), ...counts, ...partial];
}

function labelled(label: string, text: string, words: Words): string {
  return text.includes('\n')
    ? `${words.documents.labelled(label, '').trimEnd()}\n${text}`
    : words.documents.labelled(label, isolate(text, words.direction));
}

function blockText(block: Block, { words, now }: HandoverContext): string {
  const { patient, entries } = block;
  const { fields, severities } = words.handover;
  const identity = [bedText(patient, words), patient.name, ...blockFacts(block, { words, now })];
  function textOf(field: WrittenField): string {
    const caveat = caveatOf(entries[field], words);
    return [entries[field].value.trim(), caveat?.warning, caveat?.record].filter(Boolean).join('\n');
  }
  const written = WRITTEN_FIELDS.filter((field) => !isBlank(textOf(field)));
  return [
    joinFields(identity, words.direction),
    ...safetyFacts(patient, words).map(({ label, text }) => labelled(label, text, words)),
    labelled(fields.illnessSeverity, severities[outgoingSeverity(block)].toUpperCase(), words),
    ...written.map((field) => labelled(fields[field], textOf(field), words)),
  ].join('\n');
}

/** The handover as a message. Blank fields are left out. */
export function handoverText(areas: readonly AreaHandover[], context: HandoverContext): string {
  const { words, now } = context;
  const time = words.documents.asOf(fullTime(now, words));
  const sections = areas.map((area) => {
    const { areaName, blocks } = area;
    const heading = [
      joinFields([words.handover.title, areaName], words.direction),
      joinFields([time, ...tally(area, words)], words.direction),
    ];
    return [heading.join('\n'), ...blocks.map((block) => blockText(block, context))].join(BETWEEN_PATIENTS);
  });
  const names = joinFields(
    areas.map(({ areaName }) => areaName),
    words.direction,
  );
  const cover = areas.length > 1 ? [words.documents.labelled(words.handover.areas(areas.length), names)] : [];
  return [...cover, ...sections, words.documents.confidential].join('\n\n==========\n');
}
