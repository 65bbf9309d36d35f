import type { Words } from '@/i18n/words';
import { FLAG_REASONS, type Flag } from '@/tables/patient-fields';

/** The name of any field or column that a merge decides. */
export function fieldLabel(field: string, { patients, fileImport }: Words): string {
  const labels: Record<string, string> = { ...patients.details, ...patients.fields, ...fileImport.earlier.fields };
  return labels[field in FLAG_REASONS ? FLAG_REASONS[field as Flag] : field] ?? '';
}
