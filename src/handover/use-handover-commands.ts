import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { sharePdf } from '@/documents/share-pdf';
import { useOutput, type Channel } from '@/documents/use-output';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { blockFieldsOf, type AreaHandover } from './blocks';
import { askKeepOrRegenerate, askToRegenerate, insertEvents, offerUndo } from './handover-actions';
import { handoverHtml } from './handover-html';
import { readHandover } from './handover-queries';
import { handoverText } from './handover-text';
import type { Scope } from './scope';
import { settleHandover } from './settle-handover';

type HandoverCommands = Record<'shareText' | 'sharePdf' | 'insertAllEvents' | 'regenerateAll', () => Promise<void>>;

export function useHandoverCommands(scope: Scope): HandoverCommands & { busy: Channel | null } {
  const words = useWords();
  const ports = usePorts();
  const notebook = useNotebook();
  const drafts = useDrafts();
  const { busy, send } = useOutput();

  const read = (): Promise<AreaHandover[]> => notebook.read((reader) => readHandover(reader, scope, words));
  const sendSettled = (channel: Channel, deliver: (areas: AreaHandover[]) => Promise<void>): Promise<void> =>
    send(channel, async () => {
      const areas = await settleHandover(notebook, scope, words, { ask: askKeepOrRegenerate, offerUndo });
      if (areas) await deliver(areas);
    });

  return {
    busy,
    shareText: () =>
      sendSettled('text', (areas) => ports.share.text(handoverText(areas, { words, now: ports.clock.now() }))),
    sharePdf: () =>
      sendSettled('pdf', (areas) => sharePdf(ports, 'handover', words, (context) => handoverHtml(areas, context))),
    async insertAllEvents() {
      const ids = (await read()).flatMap(({ blocks }) => blocks).map(({ patient }) => patient.id);
      await insertEvents(notebook, drafts, ids);
    },
    async regenerateAll() {
      const entries = (await read()).flatMap(({ blocks }) => blocks.flatMap(blockFieldsOf));
      await askToRegenerate(notebook, drafts, entries);
    },
  };
}
