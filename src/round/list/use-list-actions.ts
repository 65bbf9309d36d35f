import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Users from 'lucide-react-native/icons/users';
import type { StoreApi } from 'zustand';
import { useNotebook } from '@/db/use-notebook';
import { applyScope, type Scope } from '@/handover/scope';
import { shareScoped } from '@/handover/share-actions';
import { usePrintedList } from '@/handover/use-printed-list';
import { useWords } from '@/i18n/use-words';
import type { PatientFilter } from '@/patients/list-scope';
import type { Roster } from '@/patients/roster';
import { startNewRound } from '@/patients/seen';
import type { Glyph } from '@/ui/Icon';
import { withParams } from '@/ui/navigation';
import { choose, type MenuAction } from '@/ui/overlays/menu';
import { showToast } from '@/ui/overlays/toast';
import type { ListFilter } from './list-lines';

interface ListActions {
  /** What is done with a list every day, in the order of that day. */
  daily: (MenuAction & { icon: Glyph })[];
  occasional: (MenuAction | false)[];
  addPatient(): Promise<void>;
}

export function useListActions(
  areaId: string,
  rosters: Roster[],
  filter: StoreApi<ListFilter>,
  onReorder: (areaId: string) => void,
): ListActions {
  const words = useWords();
  const { list, discharge } = words.patients;
  const notebook = useNotebook();
  const areaIds = rosters.map(({ area }) => area.id);
  const patients = rosters.reduce((sum, { entries }) => sum + entries.length, 0);
  function patientFilter(): PatientFilter {
    const { label, leavingBy } = filter.getState();
    return { label, leavingBy };
  }
  const scope = (): Scope => ({ areaIds, flaggedOnly: false, ...patientFilter() });
  const { printList, chooseColumns } = usePrintedList(scope);

  const openFiltered = (screen: string) => (): void =>
    router.push(withParams(`/area/${areaId}/${screen}`, patientFilter()));
  const inOneArea = (run: (id: string) => void) => async (): Promise<void> => {
    const options = rosters.map(({ area }) => ({ value: area.id, label: area.name }));
    const id = options.length === 1 ? areaIds[0] : await choose({ title: list.whichArea, options });
    if (id) run(id);
  };

  return {
    daily: [
      {
        testID: 'list-import',
        label: list.importBriefly,
        icon: ClipboardPaste,
        run: inOneArea((id) => router.push(`/area/${id}/import`)),
      },
      { label: words.results.preRound.title, icon: Sunrise, run: openFiltered('pre-round') },
      { label: list.present, icon: Presentation, run: openFiltered('present') },
      { label: list.handover, icon: ClipboardList, run: openFiltered('handover') },
    ],
    occasional: [
      patients > 0 && { label: words.documents.list.print, icon: Printer, run: printList },
      patients > 0 && { label: words.documents.list.chooseColumns, icon: Columns3, run: chooseColumns },
      {
        label: words.backup.share.title,
        icon: Users,
        run: () => shareScoped(applyScope(rosters, scope(), [], words)),
      },
      patients > 1 && { label: list.reorder, icon: ArrowUpDown, run: inOneArea(onReorder) },
      patients > 0 && {
        label: list.newRound,
        icon: RefreshCw,
        run: async () => showToast(list.ticksCleared, { undo: await startNewRound(notebook, areaId) }),
      },
      { label: discharge.listTitle, icon: Archive, run: () => router.push('/discharged') },
    ],
    addPatient: inOneArea((id) => router.push(`/area/${id}/new-patient`)),
  };
}
