import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import type { Area } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useHandoverCommands } from '@/handover/use-handover-commands';
import { useWords } from '@/i18n/use-words';
import { startNewRound } from '@/patients/seen';
import { IconButton } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { openMenu } from '@/ui/overlays/menu';
import { showToast } from '@/ui/overlays/toast';

interface Props {
  area: Area;
  patients: number;
  seen: number;
  onReorder(): void;
  onBack(): void;
}

export const ListHeader = memo(function ListHeader({ area, patients, seen, onReorder, onBack }: Props): ReactNode {
  const words = useWords();
  const { list, form, discharge } = words.patients;

  const notebook = useNotebook();
  const { printList } = useHandoverCommands({ areaIds: [area.id], flaggedOnly: false });

  const showOptions = (): Promise<void> =>
    openMenu({
      title: area.name,
      actions: [
        patients > 0 && { label: list.present, icon: Presentation, run: () => router.push(`/area/${area.id}/present`) },
        patients > 0 && { label: words.documents.list.print, icon: Printer, run: printList },
        { label: words.backup.share.title, icon: Users, run: () => router.push(`/backup/share?areaIds=${area.id}`) },
        patients > 1 && { label: list.reorder, icon: ArrowUpDown, run: onReorder },
        patients > 0 && {
          label: list.newRound,
          icon: RefreshCw,
          run: async () => showToast(list.ticksCleared, { undo: await startNewRound(notebook, area.id) }),
        },
        { label: discharge.listTitle, icon: Archive, run: () => router.push('/discharged') },
      ],
    });

  return (
    <Header
      title={area.name}
      eyebrow={patients > 0 ? list.progress(seen, patients) : words.areas.patients(0)}
      onBack={onBack}
      actions={
        <>
          <IconButton icon={Ellipsis} label={list.options} onPress={showOptions} />
          <IconButton
            look="primary"
            icon={Plus}
            label={form.newTitle}
            onPress={() => router.push(`/area/${area.id}/new-patient`)}
          />
        </>
      }
    />
  );
});
