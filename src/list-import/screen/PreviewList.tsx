import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { Tag, type Tint } from '@/ui/Tag';
import type { Plan } from '../plan/plan';
import { previewSections, warningsOn, type PreviewItem, type PreviewSection } from '../plan/preview-sections';
import { ColumnChanges } from './DifferenceView';
import { EntryCard, UnlistedCard } from './PreviewCards';
import { SourceLine, type CardContext } from './PreviewParts';
import { openRowMenu } from './row-actions';

type Item = PreviewItem | { id: string; section: PreviewSection } | { id: 'columns' };

const SECTION_TINTS: Partial<Record<PreviewSection, Tint>> = {
  safety: 'danger',
  unsure: 'warn',
  back: 'warn',
  new: 'accent',
};
/** The answers for whole columns stand above these, which they mostly concern. */
const ROUTINE: readonly PreviewSection[] = ['changed', 'same', 'skipped'];

interface Props extends CardContext {
  plan: Plan;
  /** Scrolls with the list, where there is no room for it alongside. */
  header: ReactNode;
}

export function PreviewList({ plan, header, ...context }: Props): ReactNode {
  const { listImport } = useWords();
  const { draft, preview } = context;
  const sections = previewSections(plan, preview.skipped);
  const warnings = plan.entries.reduce((total, entry) => total + warningsOn(entry), 0);
  const bareNames = plan.entries.filter(({ listed }) => listed.doubt === 'nameOnly');
  const itemsOf = (routine: boolean): Item[] =>
    sections.flatMap(([section, items]) =>
      ROUTINE.includes(section) === routine ? [{ id: section, section }, ...items] : [],
    );

  function renderItem(item: Item): ReactNode {
    if ('entry' in item) return <EntryCard entry={item.entry} {...context} />;
    if ('patient' in item) return <UnlistedCard {...item} {...context} />;
    if ('reason' in item) {
      return (
        <SourceLine
          testID="list-import-skipped"
          source={item}
          title={listImport.skipped(item.line, listImport.skipReasons[item.reason])}
          onPress={() => openRowMenu(draft, item)}
          className="rounded-chip bg-well px-3"
        />
      );
    }
    if (!('section' in item)) return <ColumnChanges plan={plan} draft={draft} />;
    return (
      <View className="gap-2 pt-3">
        <SectionLabel>{listImport.sections[item.section]}</SectionLabel>
        {item.section === 'unsure' && bareNames.length > 2 && (
          <Button
            small
            look="secondary"
            label={listImport.includeNames}
            onPress={() =>
              draft.decide({ ticks: Object.fromEntries(bareNames.map(({ included }) => [included.key, true])) })
            }
          />
        )}
      </View>
    );
  }

  return (
    <List<Item>
      data={sections.length > 0 ? [...itemsOf(false), { id: 'columns' }, ...itemsOf(true)] : []}
      // Android drops the focus of a field in the header when it clips the rows.
      removeClippedSubviews={false}
      renderItem={({ item }) => <View className="pb-2">{renderItem(item)}</View>}
      ListEmptyComponent={header ? null : <EmptyState icon={ListChecks} {...listImport.waiting} />}
      ListHeaderComponent={
        <View className="gap-4 pt-2">
          {header}
          {(sections.length > 1 || warnings > 0) && (
            <View testID="list-import-summary" className="flex-row flex-wrap gap-1.5">
              {sections.map(([section, { length }]) => (
                <Tag key={section} tint={SECTION_TINTS[section]} label={listImport.counts[section](length)} />
              ))}
              {warnings > 0 && <Tag tint="warn" label={listImport.counts.remarks(warnings)} />}
            </View>
          )}
        </View>
      }
    />
  );
}
