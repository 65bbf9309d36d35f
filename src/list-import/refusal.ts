export const LIST_LIMITS = { rows: 2000, columns: 200, megabytes: 5, unpackedMegabytes: 25 } as const;

export const MEGABYTE = 1024 * 1024;

export type RefusalReason =
  | keyof typeof LIST_LIMITS
  | 'empty'
  | 'encoding'
  | 'notAList'
  | 'oldWorkbook'
  | 'damagedFile'
  | 'hiddenSheet'
  | 'brokenQuote'
  | 'sideBySide'
  | 'sideways';

/** Why a whole list can't be read. `figure` is the limit that it passes, or the line at fault. */
export class ListRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly figure = 0,
  ) {
    super(`Refused list: ${reason}`);
  }
}

export function requireWithin(limit: keyof typeof LIST_LIMITS, amount: number): void {
  if (amount > LIST_LIMITS[limit]) throw new ListRefusal(limit, LIST_LIMITS[limit]);
}
