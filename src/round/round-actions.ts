import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import ListIcon from 'lucide-react-native/icons/list';
import { currentWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { sortPatients } from '@/patients/order';
import type { Roster, RosterEntry } from '@/patients/roster';
import { isolate } from '@/text/direction';
import { withParams } from '@/ui/navigation';
import { openMenu, type MenuAction } from '@/ui/overlays/menu';
import { isInRound, type RoundFilter } from './round-start';

/** The title gives the whole count, and the list's filter shows the rest. */
const MAX_NAMED = 30;

/** Carries the round on in the next area that has someone unseen, under the same filter. */
export function nextAreaAction(
  rosters: readonly Roster[],
  areaId: string,
  { label, leavingBy, unseen }: RoundFilter,
  seenIds: ReadonlySet<string>,
): MenuAction | undefined {
  const words = currentWords();
  const index = rosters.findIndex(({ area }) => area.id === areaId);
  for (const { area, entries } of index < 0 ? [] : [...rosters.slice(index + 1), ...rosters.slice(0, index)]) {
    const waiting = sortPatients(entries, area.sort).filter((each) =>
      isInRound(each, { label, leavingBy, unseen: '1' }, seenIds),
    );
    if (waiting.length === 0) continue;
    return {
      label: words.patients.page.nextArea(isolate(area.name, words.direction)),
      detail: words.areas.unseen(waiting.length),
      icon: Footprints,
      run() {
        router.dismissTo('/');
        router.push(`/area/${area.id}`);
        router.push(withParams(`/area/${area.id}/patient/${waiting[0]!.id}`, { label, leavingBy, unseen }));
      },
    };
  }
}

interface Ways {
  turnTo(id: string): void;
  closePage?(): void;
  onward?: MenuAction;
}

export function showEndOfRound(unseen: RosterEntry[], { turnTo, closePage, onward }: Ways): Promise<void> {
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
      onward ?? false,
      { label: page.backToList, icon: ListIcon, run: () => closePage?.() },
    ],
  });
}
