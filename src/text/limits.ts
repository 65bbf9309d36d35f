/** In characters. Longer text is refused with a message, never cut. */
export const LIMITS = {
  areaName: 60,
  patientName: 120,
  mrn: 60,
  bed: 30,
  diagnosis: 1000,
  flagReason: 200,
  noteTitle: 120,
  followUp: 300,
  labels: 500,
  resultLabel: 60,
  resultValue: 200,
  resultsEntry: 20_000,
  longText: 200_000,
} as const;
