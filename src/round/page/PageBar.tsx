import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import type { PatientFilter } from '@/patients/list-scope';
import { leavingActions } from '@/patients/patient-actions';
import type { PatientSummary } from '@/patients/roster';
import { IconButton } from '@/ui/Button';
import { withParams } from '@/ui/navigation';
import { openMenu } from '@/ui/overlays/menu';

interface Props {
  patient: PatientSummary;
  /** The list that the round follows, which Present and Export follow too. */
  round?: PatientFilter & { areaId: string };
  onBack?(): void;
  onDeleted?(): void;
  children?: ReactNode;
}

export function PageBar({ patient, round, onBack, onDeleted, children }: Props): ReactNode {
  const words = useWords();
  const { page, form, list } = words.patients;
  const notebook = useNotebook();
  const drafts = useDrafts();
  const { id, dischargedAt } = patient;
  const { areaId, ...filter } = round ?? { areaId: patient.areaId };

  const showOptions = (): Promise<void> =>
    openMenu({
      title: bedAndName(patient, words),
      actions: [
        { label: form.edit, icon: Pencil, run: () => router.push(`/patient/${id}/edit`) },
        !dischargedAt && {
          label: list.present,
          icon: Presentation,
          run: () => router.push(withParams(`/area/${areaId}/present`, { ...filter, patientId: id })),
        },
        { label: words.fileImport.join.title, icon: Merge, run: () => router.push(`/patient/${id}/join`) },
        ...leavingActions(notebook, patient, onDeleted),
      ],
    });

  async function exportNote(): Promise<void> {
    await drafts.flush();
    router.push(withParams(`/patient/${id}/export`, filter));
  }

  return (
    <View className="flex-row items-center px-2.5 pt-1">
      {onBack && <IconButton look="quiet" icon={ArrowLeft} mirrored label={words.common.back} onPress={onBack} />}
      <View className={`flex-1 flex-row items-center ${onBack ? 'justify-center' : ''}`}>{children}</View>
      <IconButton look="quiet" icon={Search} label={words.search.label} onPress={() => router.push('/find')} />
      <IconButton look="quiet" icon={Share} label={page.export} onPress={exportNote} />
      <IconButton look="quiet" icon={Ellipsis} label={page.options} onPress={showOptions} />
    </View>
  );
}
