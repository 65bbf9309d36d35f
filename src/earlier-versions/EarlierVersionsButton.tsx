import Layers from 'lucide-react-native/icons/layers';
import { createContext, useContext, type ReactNode } from 'react';
import type { Patient } from '@/db/schema';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { Button } from '@/ui/Button';
import { openSheet } from '@/ui/overlays/sheet';
import { EarlierVersionList } from './EarlierVersionList';
import { countEarlierVersions, readEarlierVersions, type VersionCount } from './version-queries';

type Owner = Pick<Patient, 'id' | 'name' | 'bed'>;

const KeptContext = createContext<{ patient: Owner; counts: VersionCount[] } | null>(null);

/** Serves all the buttons on a page. With nothing kept, it never redraws them. */
export function EarlierVersionsOf({ patient, children }: { patient: Owner; children: ReactNode }): ReactNode {
  // Only an import or a deletion changes them, and those refresh every read.
  const { data: counts } = useLiveQuery({
    key: ['earlier-versions', patient.id],
    read: (reader) => countEarlierVersions(reader, patient.id),
    topics: [],
  });
  return <KeptContext value={counts?.length ? { patient, counts } : null}>{children}</KeptContext>;
}

interface Props {
  patientId: string;
  /** Without it, the fields may belong to any of the patient's rows. */
  ownerId?: string;
  fields: readonly string[];
}

export function EarlierVersionsButton({ patientId, ownerId, fields }: Props): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const { patient, counts = [] } = useContext(KeptContext) ?? {};
  const belongs = (each: Omit<VersionCount, 'kept'>): boolean =>
    fields.includes(each.field) && (!ownerId || each.ownerId === ownerId);
  const total = counts.filter(belongs).reduce((sum, { kept }) => sum + kept, 0);
  if (patient?.id !== patientId || total === 0) return null;

  const { title, open } = words.fileImport.earlier;
  const show = async (): Promise<void> => {
    const versions = (await notebook.read((reader) => readEarlierVersions(reader, [patientId]))).filter(belongs);
    await openSheet({
      title,
      subtitle: bedAndName(patient, words),
      render: () => <EarlierVersionList versions={versions} />,
    });
  };
  return <Button small look="plain" icon={Layers} label={open(total)} onPress={show} className="self-start" />;
}
