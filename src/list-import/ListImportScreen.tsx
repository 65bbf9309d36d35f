import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAreas } from '@/areas/use-areas';
import { useWords } from '@/i18n/use-words';
import { Header } from '@/ui/Header';
import { Gone, Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';

/** The frame alone. The parsers and the preview load when it opens, and cost nothing at start-up. */
export function ListImportScreen({ areaId }: { areaId: string }): ReactNode {
  const words = useWords();
  const areas = useAreas().data;
  const areaName = areas?.find(({ id }) => id === areaId)?.name;
  const code = useQuery({
    queryKey: ['list-importer'],
    queryFn: () => import('./screen/Importer'),
    structuralSharing: false,
  });
  return (
    <Screen aboveKeyboard width="wide">
      <Header title={words.patients.list.import} eyebrow={areaName} onBack={() => goBack(`/area/${areaId}`)} />
      {areas && !areaName ? <Gone /> : <Loaded query={code}>{({ Importer }) => <Importer areaId={areaId} />}</Loaded>}
    </Screen>
  );
}
