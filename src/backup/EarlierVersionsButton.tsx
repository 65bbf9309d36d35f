import Layers from 'lucide-react-native/icons/layers';
import { createContext, useContext, type ReactNode } from 'react';
import type { EarlierVersion, Patient } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { Button } from '@/ui/Button';
import { openSheet } from '@/ui/sheet';
import { EarlierVersionList } from './import/EarlierVersionList';
import { readEarlierVersions } from './import/store/earlier-versions';

interface Kept {
  patient: Pick<Patient, 'id' | 'name' | 'bed'>;
  versions: EarlierVersion[];
}

const KeptContext = createContext<Kept | null>(null);

/** One read for all the buttons on a page. With nothing kept, its result redraws none of them. */
export function EarlierVersionsOf({ patient, children }: Pick<Kept, 'patient'> & { children: ReactNode }): ReactNode {
  const { data: versions } = useLiveQuery({
    key: ['earlier-versions', patient.id],
    read: (reader) => readEarlierVersions(reader, [patient.id]),
    // Only an import or a deletion changes them, and those refresh every read.
    topics: [],
  });
  return <KeptContext value={versions?.length ? { patient, versions } : null}>{children}</KeptContext>;
}

interface Props {
  patientId: string;
  /** Without it, the fields may belong to any of the patient's rows. */
  ownerId?: string;
  fields: readonly string[];
}

export function EarlierVersionsButton({ patientId, ownerId, fields }: Props): ReactNode {
  const kept = useContext(KeptContext);
  if (kept?.patient.id !== patientId) return null;
  const versions = kept.versions.filter(
    (each) => fields.includes(each.field) && (!ownerId || each.ownerId === ownerId),
  );
  return versions.length > 0 && <Opener patient={kept.patient} versions={versions} />;
}

function Opener({ patient, versions }: Kept): ReactNode {
  const words = useWords();
  const { title, open } = words.fileImport.earlier;
  const show = (): void =>
    void openSheet({
      title,
      subtitle: bedAndName(patient, words),
      render: () => <EarlierVersionList versions={versions} />,
    });
  return (
    <Button small look="plain" icon={Layers} label={open(versions.length)} onPress={show} className="self-start" />
  );
}
