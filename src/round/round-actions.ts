import ListIcon from 'lucide-react-native/icons/list';
import { currentWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import type { RosterEntry } from '@/patients/roster';
import { openMenu } from '@/ui/overlays/menu';

/** The title gives the whole count, and the list's filter shows the rest. */
const MAX_NAMED = 30;

export function showEndOfRound(
  unseen: RosterEntry[],
  turnTo: (id: string) => void,
  closePage?: () => void,
): Promise<void> {
  const words = currentWords();
  const { page } = words.patients;
  const finished = unseen.length === 0;
  return openMenu({
    title: finished ? page.roundComplete.title : page.stillUnseen(unseen.length),
    subtitle: finished ? page.roundComplete.message : page.endOfList,
    actions: [
      ...unseen.slice(0, MAX_NAMED).map((patient) => ({
        label: bedAndName(patient, words),
        detail: patient.diagnosis ?? undefined,
        run: () => turnTo(patient.id),
      })),
      { label: page.backToList, icon: ListIcon, run: () => closePage?.() },
    ],
  });
}
