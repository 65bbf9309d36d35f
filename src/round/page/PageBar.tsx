import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { leavingActions } from '@/patients/patient-actions';
import type { PatientSummary } from '@/patients/roster';
import { IconButton } from '@/ui/Button';
import { BackButton } from '@/ui/Header';
import { openMenu } from '@/ui/overlays/menu';

interface Props {
  patient: PatientSummary;
  onBack?(): void;

  onDeleted?(): void;
  children?: ReactNode;
}

export function PageBar({ patient, onBack, onDeleted, children }: Props): ReactNode {
  const words = useWords();
  const { page, form, list } = words.patients;
  const notebook = useNotebook();
  const drafts = useDrafts();
  const { id, areaId, dischargedAt } = patient;

  const showOptions = (): Promise<void> =>
    openMenu({
      title: bedAndName(patient, words),
      actions: [
        { label: form.edit, icon: Pencil, run: () => router.push(`/patient/${id}/edit`) },
        !dischargedAt && {
          label: list.present,
          icon: Presentation,
          run: () => router.push(`/area/${areaId}/present?patientId=${id}`),
        },
        { label: words.fileImport.join.title, icon: Merge, run: () => router.push(`/patient/${id}/join`) },
        ...leavingActions(notebook, patient, onDeleted),
      ],
    });

  async function exportNote(): Promise<void> {
    await drafts.flush();
    router.push(`/patient/${id}/export`);
  }

  return (
    <View className="flex-row items-center gap-1.5 px-gutter pt-2">
      {onBack && <BackButton onPress={onBack} />}
      <View className={`flex-1 flex-row items-center ${onBack ? 'justify-center' : '-ms-3'}`}>{children}</View>
      <IconButton icon={Share} label={page.export} onPress={exportNote} />
      <IconButton icon={Ellipsis} label={page.options} onPress={showOptions} />
    </View>
  );
}
