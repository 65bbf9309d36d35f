import Layers from 'lucide-react-native/icons/layers';
import { createContext, useContext, type ReactNode } from 'react';
import type { EarlierVersion, Patient } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { Button } from '@/ui/Button';
import { openSheet } from '@/ui/overlays/sheet';
import { EarlierVersionList } from './EarlierVersionList';

interface Kept {
  patient: Pick<Patient, 'id' | 'name' | 'bed'>;
  versions: EarlierVersion[];
}

const KeptContext = createContext<Kept | null>(null);

/** Serves all the buttons on a page. With nothing kept, it never redraws them. */
export function EarlierVersionsOf({ patient, versions, children }: Kept & { children: ReactNode }): ReactNode {
  return <KeptContext value={versions.length > 0 ? { patient, versions } : null}>{children}</KeptContext>;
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
