import type { RowOwner } from '@/tables/declaration';
import type { PatientChoice, Way } from './choices';
import type { Referee } from './merge-fields';
import type { IncomingPatient, RowOffer } from './preview';

/** The patient here that a patient of the file has become, which is where their rows go. */
export interface Placement extends RowOwner {
  incoming: IncomingPatient;
  fate: Way | 'add';
  choice: PatientChoice;
  referee: Referee;
}

/** By the patient's id in the file. A patient who is left out has none. */
export type Placements = Map<string, Placement>;

export const isAdded = ({ fate }: Placement): boolean => fate === 'add' || fate === 'keepBoth';
export const hasOtherId = ({ id, incoming }: Placement): boolean => id !== incoming.theirs.id;

export function tickedOffers({ incoming, choice }: Placement, kind: RowOffer['kind']): RowOffer[] {
  return incoming.match?.offers.filter((offer) => offer.kind === kind && choice.ticks?.[offer.key]) ?? [];
}

/** Whether the discharge that closed an active patient's follow-ups was undone, or never made here. */
export function isDischargeVoid({ stay, incoming: { match } }: Placement): boolean {
  return stay === 'same' && (match?.mine.status === 'active' || !!match?.status?.madeThere);
}
