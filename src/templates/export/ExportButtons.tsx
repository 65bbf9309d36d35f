import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { noteHtml, type FilledNote } from '@/documents/note-html';
import { sharePdf } from '@/documents/share-pdf';
import { useOutput, type Channel } from '@/documents/use-output';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { usePorts } from '@/ports/use-ports';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/overlays/toast';
import { ScreenFooter } from '@/ui/Screen';
import { filledNote, readExportChoices } from './export-queries';
import { NeighbourButtons } from './NeighbourButtons';

interface Props {
  patientId: string;
  noteChoice: string;
  /** The preview's day. */
  today: string;
}

export function ExportButtons({ patientId, noteChoice, today }: Props): ReactNode {
  const words = useWords();
  const labels = words.templates.export;
  const ports = usePorts();
  const notebook = useNotebook();
  const { busy, send } = useOutput();

  const sendNote = (channel: Channel, deliver: (note: FilledNote) => Promise<void>): Promise<void> =>
    send(channel, async () => {
      const choices = await notebook.read((reader) => readExportChoices(reader, patientId, words));
      if (choices) await deliver(filledNote(choices, noteChoice, today, words));
    });

  async function copy({ text, patient }: FilledNote): Promise<void> {
    await ports.clipboard.write(text);
    showToast(labels.copied(bedAndName(patient, words)));
  }

  return (
    <ScreenFooter atEnd>
      <NeighbourButtons patientId={patientId} disabled={busy !== null} />
      <Button
        look="secondary"
        icon={Printer}
        label={labels.pdf}
        aria-label={labels.pdfLabel}
        busy={busy === 'pdf'}
        onPress={() => sendNote('pdf', (note) => sharePdf(ports, 'note', words, (context) => noteHtml(note, context)))}
        className="grow"
      />
      <Button
        look="secondary"
        icon={Share}
        label={labels.share}
        onPress={() => sendNote('text', ({ text }) => ports.share.text(text))}
        className="grow"
      />
      <Button icon={Copy} label={labels.copy} onPress={() => sendNote('copy', copy)} className="grow" />
    </ScreenFooter>
  );
}
