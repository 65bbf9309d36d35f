import { fateOf, isSafetyClash, needsChecking, NO_CHOICES } from './choices';
import { groupOf, type IncomingPatient } from './preview';

const SECTIONS = ['check', 'deleted', 'matched', 'new', 'unchanged'] as const;

type PreviewItem = { id: string } & ({ section: (typeof SECTIONS)[number] } | { incoming: IncomingPatient });

function urgencyOf(incoming: IncomingPatient): number {
  if (incoming.match?.clashes.some(isSafetyClash)) return 0;
  return fateOf(incoming, NO_CHOICES) ? 2 + Number(incoming.theirs.status === 'discharged') : 1;
}

/** The preview's headings and patients. Those who need an answer come first, and nobody moves when they get it. */
export function previewItems(patients: readonly IncomingPatient[]): PreviewItem[] {
  return SECTIONS.flatMap((section): PreviewItem[] => {
    const members = patients
      .filter((incoming) => section === (needsChecking(incoming) ? 'check' : groupOf(incoming)))
      .map((incoming) => ({ id: incoming.theirs.id, incoming, urgency: urgencyOf(incoming) }))
      .sort((a, b) => a.urgency - b.urgency);
    return members.length > 0 ? [{ id: `/${section}`, section }, ...members] : [];
  });
}
