import type { Patient } from '@/db/schema';
import { fold } from '@/text/fold';
import type { Aged } from './age';
import { mrnKeyOf } from './patient-row';

export type Identity = Aged & Pick<Patient, 'name' | 'mrn'> & Partial<Pick<Patient, 'bed'>>;

const TITLE =
  /^(mr|mrs|ms|miss|mx|master|dr|prof|sir|dame|rev|السيد|السيده|الانسه|الحاج|الحاجه|الدكتور|الدكتوره|د)[. /]+/;
const PLACEHOLDER =
  /(^|[ ,])(unknown|unidentified|unnamed|anonymous|baby|newborn|infant|b\/o|(john|jane) doe|مجهوله?|مولوده?|طفله?|رضيعه?|غير معروفه?)($|[ ,])/;

/** Lists write "SMITH, John" for John Smith. */
const inSpokenOrder = (name: string): string => fold(name).split(/[,،]/).reverse().join(' ').trim();
const lettersOf = (name: string): string => name.replace(/[^\p{L}\p{N}]/gu, '');

/** Two names are the same if their keys are. */
export const nameKey = (name: string): string => lettersOf(inSpokenOrder(name));

export const untitledNameKey = (name: string): string => lettersOf(inSpokenOrder(name).replace(TITLE, ''));

/** "Unknown male" and "Baby of Sara" say nothing of who someone is. */
export const isPlaceholderName = (name: string): boolean => PLACEHOLDER.test(fold(name));

export const unpaddedMrn = (mrn: string | null): string | null => mrnKeyOf(mrn)?.replace(/^0+(?=.)/, '') ?? null;

export function mrnsDiffer(a: Identity, b: Identity): boolean {
  const [one, other] = [unpaddedMrn(a.mrn), unpaddedMrn(b.mrn)];
  return !!one && !!other && one !== other;
}

export const birthsDiffer = (a: Identity, b: Identity): boolean => !!a.dob && !!b.dob && a.dob !== b.dob;
