import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement, ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { ALL_AREAS } from '@/patients/list-scope';
import { useRosters } from '@/patients/use-patient';
import { isBlank } from '@/text/typed-text';
import { useMinute } from '@/time/use-now';
import { inCard } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/lists/List';
import { isOverdue } from '../due';
import { isOpen, type ListedFollowUp } from '../follow-up-reading';
import { RemindersBanner } from '../RemindersBanner';
import { tabGroups, type TabFilter, type TabGroup, type TabView } from './tab-lines';
import { GroupHeading, ItemRow, OwnerRow } from './TabRows';

interface Props {
  view: TabView;
  items: ListedFollowUp[];
  filter: TabFilter;
}

type Line = { id: string; draw(): ReactElement };

function linesOf({ heading, patient, items }: TabGroup, now: Date): Line[] {
  const rows = inCard(items).map(({ item, first, last }) => ({
    id: item.id,
    draw: () => <ItemRow item={item} now={now} named={!patient} first={first && !patient} last={last} />,
  }));
  if (heading) return [{ id: heading, draw: () => <GroupHeading group={heading} total={items.length} /> }, ...rows];
  if (patient)
    return [{ id: patient.id, draw: () => <OwnerRow first last={items.length === 0} patient={patient} /> }, ...rows];
  return rows;
}

export function TabList({ view, items, filter }: Props): ReactNode {
  const { followUps } = useWords();
  const now = useMinute();
  const rosters = useRosters().data ?? [];
  const filtered = filter.areaId !== ALL_AREAS || !isBlank(filter.text);
  const upcoming = items.some((item) => isOpen(item) && item.dueAt && !isOverdue(item.dueAt, now));
  return (
    <List
      underTabs
      data={tabGroups(view, items, rosters, filter, now).flatMap((group) => linesOf(group, now))}
      initialNumToRender={14}
      filterKey={`${view} ${filter.areaId} ${filter.text}`}
      renderItem={({ item }) => item.draw()}
      ListHeaderComponent={<RemindersBanner expected={upcoming} />}
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          {...(filtered ? followUps.noMatch : view === 'done' ? followUps.noneDone : followUps.empty)}
        />
      }
    />
  );
}
