import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Notebook } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { readReturning } from '@/patients/discharge';
import { isolate, joinFields } from '@/text/direction';
import { describeDay } from '@/time/describe-time';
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
