import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Heading from 'lucide-react-native/icons/heading';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserSearch from 'lucide-react-native/icons/user-search';
import { currentWords } from '@/i18n/use-words';
import { askWhichRecord } from '@/patients/PatientChooser';
import { isolate } from '@/text/direction';
import { choose, openMenu, type MenuAction } from '@/ui/overlays/menu';
import { openSheet } from '@/ui/overlays/sheet';
import type { Destination } from '../plan/destinations';
import type { PlannedPatient } from '../plan/plan';
import type { Source } from '../read/listed-patient';
import type { Written } from '../table';
import { excerpt } from './describe-list';
import { RowEditor } from './RowEditor';
import type { ListDraft } from './use-list-draft';

const MOST_LINES_OFFERED = 60;

async function editRow(draft: ListDraft, source: Source): Promise<void> {
  const written = await openSheet<Written>({
    title: currentWords().listImport.line(source.line),
    render: (close) => <RowEditor source={source} onSave={close} />,
  });
  if (written) draft.correct(source.line, { as: undefined, edit: { written, lines: source.lines } });
}

async function changeWard(draft: ListDraft, { listed, destination }: PlannedPatient): Promise<void> {
  const { listImport } = currentWords();
  const areas = draft.preview.data?.areas ?? [];
  const newAreas = draft.plan?.destinations.filter(({ areaId }) => !areaId) ?? [];
  const options = [
    ...areas.map(({ id, name }) => ({ value: { key: id, ward: '', areaId: id }, label: name })),
    ...newAreas.map((value) => ({ value, label: value.ward, detail: listImport.wards.newArea })),
  ];
  const selected = options.find(({ value }) => value.key === (destination.areaId ?? destination.key))?.value;
  const chosen = await choose<Destination>({
    title: listImport.correct.ward,
    subtitle: listed.values.name,
    options,
    selected,
  });
  if (chosen) draft.decide({ places: { [listed.line]: chosen } });
}

/** Offers a row's further lines, one of which may start a patient whom the message hid. */
function splitAction({ source: list, table, setSource }: ListDraft, { text }: Source): MenuAction | false {
  const { split, splitAt } = currentWords().listImport.correct;
  const options = text
    .split('\n')
    .slice(1, MOST_LINES_OFFERED)
    .map((line) => ({ value: line, label: line }));
  if (!table?.isMessage || !('text' in list) || options.length === 0) return false;
  return {
    label: split,
    icon: Scissors,
    async run() {
      const start = await choose({ title: split, subtitle: splitAt, options });
      if (start) setSource({ ...list, starts: [...(list.starts ?? []), start] });
    },
  };
}

export async function chooseRecord(draft: ListDraft, { listed: { line, values } }: PlannedPatient): Promise<void> {
  const recordId = await askWhichRecord({ name: values.name, mrn: values.mrn ?? null });
  if (recordId !== undefined) draft.correct(line, { recordId });
}

/** Every way to put one row right. A skipped line has no `entry`. */
export function openRowMenu(draft: ListDraft, source: Source, entry?: PlannedPatient): Promise<void> {
  const words = currentWords();
  const { correct: said } = words.listImport;
  const { line } = source;
  const { as, edit, recordId } = draft.readings.corrections?.[line] ?? {};
  const above = draft.preview.data?.patients.findLast((each) => each.line < line);
  const canBe = (wanted: 'joined' | 'ward' | 'bay', label: string) =>
    as !== wanted && {
      label,
      icon: wanted === 'joined' ? ArrowUpToLine : Heading,
      run: () => draft.correct(line, { as: wanted }),
    };

  return openMenu({
    title: words.listImport.line(line),
    subtitle: excerpt(source.text, words),
    actions: [
      { label: entry ? said.edit : said.bringBack, icon: Pencil, run: () => editRow(draft, source) },
      !!above && !above.lines.includes(line) && canBe('joined', said.join(isolate(above.values.name, words.direction))),
      !!entry && splitAction(draft, source),
      !!entry && { label: said.record, icon: UserSearch, run: () => chooseRecord(draft, entry) },
      !!entry && { label: said.ward, icon: MapPin, run: () => changeWard(draft, entry) },
      canBe('ward', said.wardHeading),
      canBe('bay', said.bayHeading),
      (!!as || !!edit || recordId !== undefined) && {
        label: said.reset,
        icon: Undo2,
        run: () => draft.correct(line, { as: undefined, edit: undefined, recordId: undefined }),
      },
    ],
  });
}
