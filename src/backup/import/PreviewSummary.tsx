import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Area } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { chosenArea, needsChecking, withChoice, type ImportChoices } from '@/merge/rules/choices';
import { groupOf, type IncomingArea, type Preview } from '@/merge/rules/preview';
import { PATIENT_TABLES } from '@/tables';
import { isolate, joinFields } from '@/text/direction';
import { Banner } from '@/ui/Banner';
import { CARD } from '@/ui/Card';
import { Row, RowGroup, TickRow } from '@/ui/lists/Rows';
import { choose, type Option } from '@/ui/overlays/menu';
import { Text } from '@/ui/Text';
import type { ImportFlow } from './use-import';

const COUNTED = ['new', 'matched', 'unchanged'] as const;

interface Props {
  flow: ImportFlow;
  preview: Preview;
  areas: readonly Area[];
}

/** The counts, and the choices that aren't about one patient. */
export function PreviewSummary({ flow: { choices, setChoices }, preview, areas }: Props): ReactNode {
  const { fileImport, direction } = useWords();
  const words = fileImport.preview;
  const { patients, skipped, deletedTemplates } = preview;
  const held = (['area', 'patient', ...PATIENT_TABLES, 'template'] as const).map(
    (table) => !!preview.counts[table] && fileImport.rows[table](preview.counts[table]),
  );
  const counts = useMemo(() => {
    const tally = { new: 0, matched: 0, unchanged: 0, deleted: 0 };
    for (const incoming of patients) tally[groupOf(incoming)] += 1;
    return tally;
  }, [patients]);
  const choosable = preview.areas.filter((each) => each.choosable && each.patients > 0);
  const deletedAreas = preview.areas.filter((each) => each.deleted);

  function deletedAreaRow({ row }: IncomingArea): ReactNode {
    const gone = patients.filter(({ theirs, deleted }) => deleted && theirs.areaId === row.id);
    const undelete = !choices.undeletedAreaIds.includes(row.id);
    const toggle = (before: ImportChoices): ImportChoices => ({
      ...withChoice(before, gone, { undelete }),
      undeletedAreaIds: [...before.undeletedAreaIds.filter((id) => id !== row.id), ...(undelete ? [row.id] : [])],
    });
    return (
      <TickRow
        key={row.id}
        label={words.undeleteArea(isolate(row.name, direction))}
        detail={gone.length > 0 ? fileImport.rows.patient(gone.length) : undefined}
        checked={!undelete}
        onPress={() => setChoices(toggle)}
      />
    );
  }

  function areaRow(incoming: IncomingArea): ReactNode {
    const name = isolate(incoming.row.name, direction);
    const from = fileImport.areas.from(name, incoming.patients);
    const selected = chosenArea(incoming, choices);
    const newArea = { value: null, label: fileImport.areas.create(name) };
    const options: Option<string | null>[] = [...areas.map((area) => ({ value: area.id, label: area.name })), newArea];
    async function change(): Promise<void> {
      const areaId = await choose({ title: fileImport.areas.title, subtitle: from, options, selected });
      if (areaId === undefined) return;
      setChoices((before) => ({ ...before, areas: new Map(before.areas).set(incoming.row.id, areaId) }));
    }
    const label = options.find(({ value }) => value === selected)?.label ?? '';
    return <Row key={incoming.row.id} testID="import-area" label={label} detail={from} onPress={change} />;
  }

  return (
    <View className="gap-4 pt-2">
      <Text tone="soft">{words.holds(joinFields(held, direction))}</Text>
      {skipped.length > 0 && (
        <Text variant="caption" tone="soft">
          {words.skipped(skipped.length)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {COUNTED.map((group) => (
          <View key={group} accessible testID={`import-${group}`} className={`${CARD} min-w-[31%] grow px-3 py-3`}>
            <Text variant="large" tone={counts[group] > 0 ? 'accent-ink' : 'faint'} align="center">
              {words.amount(counts[group])}
            </Text>
            <Text variant="caption" tone="soft" align="center">
              {words.groups[group]}
            </Text>
          </View>
        ))}
      </View>
      {counts.unchanged > 0 && counts.unchanged === patients.length && !patients.some(needsChecking) && (
        <Banner tint="accent" icon={CircleCheck} {...words.nothingNew} />
      )}
      {deletedAreas.length > 0 && <RowGroup>{deletedAreas.map(deletedAreaRow)}</RowGroup>}
      {choosable.length > 0 && <RowGroup title={fileImport.areas.title}>{choosable.map(areaRow)}</RowGroup>}
      {deletedTemplates > 0 && (
        <RowGroup>
          <TickRow
            label={words.undeleteTemplates(deletedTemplates)}
            checked={choices.undeleteTemplates}
            onPress={() => setChoices((before) => ({ ...before, undeleteTemplates: !before.undeleteTemplates }))}
          />
        </RowGroup>
      )}
    </View>
  );
}
