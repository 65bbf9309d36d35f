import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { useToday } from '@/time/use-now';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { Tag, type Tint } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { ENTRY_KINDS, type EntryKind, type Plan, type PlannedPatient } from '../plan/plan-import';
import type { Preview } from '../plan/read-preview';
import type { SkippedRow } from '../read/read-list';
import { excerpt } from './describe-list';
import { EntryCard, UnlistedCard } from './PreviewCards';
import type { OnTick } from './PreviewParts';

type Section = EntryKind | 'unlisted' | 'skipped';
type Heading = { section: Section; size: number };
type Item = { id: string } & (Heading | { entry: PlannedPatient } | Plan['unlisted'][number] | SkippedRow);

const SECTION_TINTS: Partial<Record<Section, Tint>> = { unsure: 'warn', back: 'warn', new: 'accent' };

/** Within a section, differing allergies come first and warnings next. Answering a card never moves it. */
function urgency({ kind, differences, listed, samePerson }: PlannedPatient): number {
  if (kind === 'unsure') return 0;
  if (!samePerson && differences.some(({ field }) => field === 'allergies')) return 2;
  return Number(listed.remarks.length > 0);
}

function itemsOf({ entries, unlisted }: Plan, skipped: readonly SkippedRow[]): Item[] {
  const headed = (section: Section, items: Item[]): Item[] =>
    items.length > 0 ? [{ id: section, section, size: items.length }, ...items] : [];
  const cards = entries
    .map((entry) => ({ id: String(entry.listed.line), entry }))
    .sort((a, b) => urgency(b.entry) - urgency(a.entry));
  const leavers = unlisted.map((each) => ({ id: each.patient.id, ...each }));
  const others = skipped.map((row) => ({ id: String(row.line), ...row }));
  const cardsOf = (kind: EntryKind): Item[] => cards.filter(({ entry }) => entry.kind === kind);
  return [
    ...ENTRY_KINDS.flatMap((kind) => headed(kind, cardsOf(kind))),
    ...headed('unlisted', leavers),
    ...headed('skipped', others),
  ];
}

interface Props {
  preview: Preview;
  plan: Plan;
  areaId: string;
  onTick: OnTick;
  /** Scrolls with the list, where there is no room for it alongside. */
  header: ReactNode;
}

export function PreviewList({ preview, plan, areaId, onTick, header }: Props): ReactNode {
  const words = useWords();
  const { listImport } = words;
  const today = useToday();
  const items = itemsOf(plan, preview.skipped);
  const headings = items.filter((item) => 'section' in item);
  const remarks = plan.entries.reduce((total, { listed }) => total + listed.remarks.length, 0);
  const shared = { areas: preview.areas, areaId, today, onTick };

  function renderItem(item: Item): ReactNode {
    if ('entry' in item) return <EntryCard entry={item.entry} {...shared} />;
    if ('patient' in item) return <UnlistedCard {...item} {...shared} />;
    if ('section' in item) {
      return (
        <View className="pt-3">
          <SectionLabel>{listImport.sections[item.section]}</SectionLabel>
        </View>
      );
    }
    return (
      <View testID="list-import-skipped" className="rounded-chip bg-well px-3 py-2">
        <Text variant="label" tone="soft">
          {listImport.skipped(item.line, listImport.skipReasons[item.reason])}
        </Text>
        <Text variant="caption" tone="soft">
          {excerpt(item.text, words)}
        </Text>
      </View>
    );
  }

  return (
    <List
      data={items}
      // Android drops the focus of a field in the header when it clips the rows.
      removeClippedSubviews={false}
      renderItem={({ item }) => <View className="pb-2">{renderItem(item)}</View>}
      ListEmptyComponent={header ? null : <EmptyState icon={ListChecks} {...listImport.waiting} />}
      ListHeaderComponent={
        <View className="gap-4 pt-2">
          {header}
          {(headings.length > 1 || remarks > 0) && (
            <View testID="list-import-summary" className="flex-row flex-wrap gap-1.5">
              {headings.map(({ section, size }) => (
                <Tag key={section} tint={SECTION_TINTS[section]} label={listImport.counts[section](size)} />
              ))}
              {remarks > 0 && <Tag tint="warn" label={listImport.counts.remarks(remarks)} />}
            </View>
          )}
        </View>
      }
    />
  );
}
