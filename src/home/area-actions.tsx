import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash from 'lucide-react-native/icons/trash';
import { addArea, deleteArea, readAreas, readOccupants, renameArea } from '@/areas/area-queries';
import type { Notebook } from '@/db/notebook';
import type { Area } from '@/db/schema';
import { currentWords } from '@/i18n/use-words';
import { namedInFull } from '@/patients/describe';
import { isolate } from '@/text/direction';
import { LIMITS } from '@/text/limits';
import { TextPrompt } from '@/ui/forms/TextPrompt';
import { confirm } from '@/ui/overlays/confirm';
import { choose, type Option } from '@/ui/overlays/menu';
import { openSheet } from '@/ui/overlays/sheet';

type NamedArea = Pick<Area, 'id' | 'name'>;

/** Adds an area, or renames the one given. */
export function askAreaName(notebook: Notebook, area?: NamedArea): Promise<void> {
  const { areas, common } = currentWords();
  return openSheet({
    title: area ? areas.rename : areas.add,
    render: (close) => (
      <TextPrompt
        label={areas.name}
        placeholder={areas.nameHint}
        initial={area?.name}
        limit={LIMITS.areaName}
        submitLabel={common.save}
        onSubmit={async (name) => {
          await (area ? renameArea(notebook, area.id, name) : addArea(notebook, name));
          close();
        }}
      />
    ),
  });
}

export async function askToDeleteArea(notebook: Notebook, area: NamedArea): Promise<void> {
  const words = currentWords();
  const { common, direction } = words;
  const { deleting } = words.areas;
  const title = deleting.title(isolate(area.name, direction));
  const occupants = await notebook.read((reader) => readOccupants(reader, area.id));
  const [all, discharged] = [occupants.length, occupants.filter(({ status }) => status === 'discharged').length];
  const others = (await notebook.read(readAreas)).filter(({ id }) => id !== area.id);

  if (all > 0 && others.length > 0) {
    const options: Option<string | null>[] = [
      ...others.map(({ id, name }) => ({
        value: id,
        label: deleting.moveTo(isolate(name, direction)),
        icon: ArrowRightLeft,
      })),
      { value: null, label: deleting.deleteAll(all), icon: Trash, danger: true },
    ];
    const moveTo = await choose({ title, subtitle: deleting.holds(all, discharged), options });
    if (moveTo === undefined) return;
    if (moveTo) return deleteArea(notebook, area.id, moveTo);
  }
  const message =
    all > 0
      ? [deleting.holds(all, discharged), namedInFull(occupants, words), deleting.warning].join('\n\n')
      : deleting.empty;
  if (await confirm({ title, message, confirm: common.delete, danger: true }))
    await deleteArea(notebook, area.id, null);
}
