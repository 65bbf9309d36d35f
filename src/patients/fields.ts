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

/** Each flag's column, and the column of its reason. */
export const FLAG_REASONS = { unstable: 'unstableReason', followFlag: 'followReason' } as const;

export type Flag = keyof typeof FLAG_REASONS;

export const FLAGS: readonly Flag[] = ['unstable', 'followFlag'];
