/** Free text that is edited in place on the patient page and saved as it is typed. */
export const TEXT_FIELDS = [
  'allergies',
  'resusStatus',
  'pmh',
  'psh',
  'problems',
  'medications',
  'investigations',
  'procedures',
  'consultations',
  'hospitalCourse',
] as const;

export type TextField = (typeof TEXT_FIELDS)[number];

/** The two fields where a blank or a change must never pass unnoticed. */
export const SAFETY_FIELDS = ['allergies', 'resusStatus'] as const;

export function isSafetyField(field: string): boolean {
  return SAFETY_FIELDS.some((safety) => safety === field);
}

/** Each flag's column, and the column of its reason. */
export const FLAG_REASONS = { unstable: 'unstableReason', followFlag: 'followReason' } as const;

export type Flag = keyof typeof FLAG_REASONS;

export const FLAGS: readonly Flag[] = ['unstable', 'followFlag'];
