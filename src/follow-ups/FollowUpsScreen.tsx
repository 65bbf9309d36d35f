import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { useIsWide } from '@/ui/layout';
import { List } from '@/ui/lists/List';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { groupByDue, isOverdue, type DueGroup } from './due';
import { readOpenFollowUps, type ListedFollowUp } from './follow-up-queries';
import { FollowUpCard } from './FollowUpCard';
import { RemindersBanner } from './RemindersBanner';
import { useMinute } from './use-follow-ups';

/** A group's heading, or as many cards as fit side by side. */
type Line = { id: DueGroup; total: number } | { id: string; cards: ListedFollowUp[] };

function linesOf(all: ListedFollowUp[], now: Date, columns: number): Line[] {
  return groupByDue(all, now).flatMap(({ group, items }) => [
    { id: group, total: items.length },
    ...items.flatMap(({ id }, index) => (index % columns ? [] : [{ id, cards: items.slice(index, index + columns) }])),
  ]);
}

function GroupedList({ items }: { items: ListedFollowUp[] }): ReactNode {
  const { followUps } = useWords();
  const wide = useIsWide();
  const now = useMinute();
  const lines = useMemo(() => linesOf(items, now, wide ? 2 : 1), [items, now, wide]);

  const renderLine = ({ item: line }: { item: Line }): ReactElement =>
    'total' in line ? (
      <View testID={`group-${line.id}`} className="flex-row items-center gap-2 pb-2 pt-3">
        <Text level={2} variant="label" tone={line.id === 'overdue' ? 'danger' : 'soft'}>
          {followUps.groups[line.id]}
        </Text>
        <Tag tint={line.id === 'overdue' ? 'danger' : 'neutral'} label={String(line.total)} />
      </View>
    ) : (
      <View className="-mx-1 flex-row pb-2">
        {line.cards.map((item) => (
          <View key={item.id} className={wide ? 'w-1/2 px-1' : 'w-full px-1'}>
            <FollowUpCard item={item} now={now} />
          </View>
        ))}
      </View>
    );

  return (
    <List
      underTabs
      data={lines}
      renderItem={renderLine}
      ListHeaderComponent={<RemindersBanner expected={items.some(({ dueAt }) => dueAt && !isOverdue(dueAt, now))} />}
      ListEmptyComponent={<EmptyState icon={ListChecks} {...followUps.empty} />}
    />
  );
}

export function FollowUpsScreen(): ReactNode {
  const { followUps } = useWords();
  const query = useLiveQuery({ key: ['open-follow-ups'], read: readOpenFollowUps, topics: ['roster'] });
  return (
    <Screen width="wide">
      <Header eyebrow={followUps.scope(query.data?.length ?? 0)} title={followUps.title} />
      <Loaded query={query}>{(items) => <GroupedList items={items} />}</Loaded>
    </Screen>
  );
}
