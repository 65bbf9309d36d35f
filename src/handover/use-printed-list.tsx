import { PRINT_COLUMNS, type Views } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { sharePdf } from '@/documents/share-pdf';
import { useOutput } from '@/documents/use-output';
import { useWords } from '@/i18n/use-words';
import { readRosters } from '@/patients/roster';
import { usePorts } from '@/ports/use-ports';
import { changeViews, readSettings } from '@/preferences/settings-queries';
import { readLatestResults } from '@/results/result-queries';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/overlays/confirm';
import { openSheet } from '@/ui/overlays/sheet';
import { TickList } from '@/ui/overlays/TickList';
import { readEscalatedIds, readHandover } from './handover-queries';
import { listHtml } from './list-html';
import { applyScope, leftOutLines, type Scope } from './scope';

/** `scopeNow` is asked at the moment of printing, so a filter can change without a redraw. */
export function usePrintedList(scopeNow: () => Scope): Record<'printList' | 'chooseColumns', () => Promise<void>> {
  const words = useWords();
  const { list } = words.documents;
  const ports = usePorts();
  const notebook = useNotebook();
  const { send } = useOutput();
  const readColumns = async (): Promise<NonNullable<Views['printColumns']>> =>
    (await notebook.read(readSettings)).views.printColumns ?? [];

  async function acceptsLeftOut(scope: Scope): Promise<boolean> {
    const { leftOut } = await notebook.read(async (reader) =>
      applyScope(await readRosters(reader), scope, await readEscalatedIds(reader), words),
    );
    const filtered = leftOut.filter(({ areaId }) => scope.areaIds.includes(areaId));
    return (
      filtered.length === 0 ||
      confirm({
        title: words.handover.leftOut(filtered.length),
        message: leftOutLines(filtered, words).join('\n'),
        confirm: list.printAnyway,
      })
    );
  }

  const printList = (): Promise<void> =>
    send('pdf', async () => {
      const [scope, columns] = [scopeNow(), await readColumns()];
      if (!(await acceptsLeftOut(scope))) return;
      const areas = await notebook.read((reader) => readHandover(reader, scope, words));
      const ids = areas.flatMap(({ blocks }) => blocks).map(({ patient }) => patient.id);
      const results = columns.includes('results')
        ? await notebook.read((reader) => readLatestResults(reader, ids))
        : [];
      // Upright, a second added column would break drugs' names.
      const landscape = columns.length > 1;
      await sharePdf(
        ports,
        'patient-list',
        words,
        (context) => listHtml(areas, { ...context, columns, results }),
        landscape,
      );
    });

  async function chooseColumns(): Promise<void> {
    const initial = await readColumns();
    const printing = await openSheet<boolean>({
      title: list.chooseColumns,
      subtitle: list.columnsHint,
      render: (close) => (
        <TickList
          options={PRINT_COLUMNS.map((value) => ({ value, label: list.columns[value] }))}
          initial={initial}
          onChange={(printColumns) => changeViews(notebook, () => ({ printColumns }))}
        >
          <Button label={list.print} onPress={() => close(true)} />
        </TickList>
      ),
    });
    if (printing) await printList();
  }

  return { printList, chooseColumns };
}
