import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Notebook } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { ageAndSex, mrnLabel, namedInFull } from '@/patients/describe';
import { readFormerHolders, readReturning } from '@/patients/discharge';
import { isolate, joinFields } from '@/text/direction';
import { describeDay } from '@/time/describe-time';
import { confirm } from '@/ui/overlays/confirm';
import { choose } from '@/ui/overlays/menu';

/** The discharged patient with this MRN whom the user readmits. Null for a new patient, and undefined for no answer. */
export async function askIfReturning(
  notebook: Notebook,
  mrn: string | null,
  today: string,
): Promise<string | null | undefined> {
  const words = currentWords();
  const { returning, discharge } = words.patients;
  const candidates = await notebook.read((reader) => readReturning(reader, mrn));
  if (candidates.length === 0) return null;
  return choose<string | null>({
    title: returning.title,
    subtitle: returning.message,
    options: [
      ...candidates.map((patient) => ({
        value: patient.id,
        icon: RotateCcw,
        label: returning.readmit(isolate(patient.name, words.direction)),
        detail: joinFields(
          [
            ageAndSex(patient, today, words),
            mrnLabel(patient.mrn, words),
            discharge.when(describeDay(patient.dischargedAt!, today, words)),
          ],
          words.direction,
        ),
      })),
      { value: null, icon: Plus, label: returning.someoneElse },
    ],
  });
}

/** An MRN often arrives after its patient, whose allergies may then be in the record of an earlier stay. */
export async function offerEarlierRecord(notebook: Notebook, patientId: string, mrn: string): Promise<void> {
  const words = currentWords();
  const { returning } = words.patients;
  const earlier = (await notebook.read((reader) => readFormerHolders(reader, mrn))).filter(
    ({ id }) => id !== patientId,
  );
  if (earlier.length === 0) return;
  const message = `${namedInFull(earlier, words)}\n\n${returning.joinMessage}`;
  if (await confirm({ title: returning.title, message, confirm: words.fileImport.join.title }))
    router.push(`/patient/${patientId}/join`);
}
