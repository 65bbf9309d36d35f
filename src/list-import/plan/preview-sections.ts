import { isSafetyField } from '@/tables/patient-fields';
import type { SkippedRow } from '../read/read-list';
import type { SkipReason } from '../table';
import type { Plan, PlannedPatient } from './plan';

/** What matters most comes first. */
const SECTIONS = ['safety', 'unsure', 'back', 'moved', 'new', 'unlisted', 'changed', 'same', 'skipped'] as const;

export type PreviewSection = (typeof SECTIONS)[number];
export type PreviewItem = { id: string } & ({ entry: PlannedPatient } | Plan['unlisted'][number] | SkippedRow);

/** A line that is skipped for one of these reasons may well be a patient. */
const MAY_BE_A_PATIENT: readonly SkipReason[] = ['noName', 'garbled', 'tooLong'];

export const warningsOn = ({ listed, notes }: PlannedPatient): number =>
  listed.remarks.length + notes.filter(({ unplaced }) => unplaced).length;

/** Within a section, a differing allergy or status comes first and warnings next. Answering a card never moves it. */
function urgency(entry: PlannedPatient): number {
  if (entry.kind === 'unsure' || entry.samePerson) return 0;
  return entry.differences.some(({ field }) => isSafetyField(field)) ? 2 : Number(warningsOn(entry) > 0);
}

export function previewSections(
  { entries, unlisted }: Plan,
  skipped: readonly SkippedRow[],
): [PreviewSection, PreviewItem[]][] {
  const sections = new Map<PreviewSection, PreviewItem[]>(SECTIONS.map((section) => [section, []]));
  for (const entry of [...entries].sort((a, b) => urgency(b) - urgency(a))) {
    sections.get(entry.kind)!.push({ id: String(entry.listed.line), entry });
  }
  for (const each of unlisted) sections.get('unlisted')!.push({ id: each.patient.id, ...each });
  for (const row of skipped) {
    sections.get(MAY_BE_A_PATIENT.includes(row.reason) ? 'unsure' : 'skipped')!.push({ id: String(row.line), ...row });
  }
  return [...sections].filter(([, items]) => items.length > 0);
}
