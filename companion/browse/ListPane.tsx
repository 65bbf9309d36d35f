import { Archive, Hospital, ListChecks, SearchX } from 'lucide-react';
import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { MAX_HITS } from '@/finding/search-notebook';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import type { Contents } from '../contents';
import { EmptyState, type EmptyStateProps } from '../kit/EmptyState';
import { AreaPrinting, AreaSort } from './AreaTools';
import { ItemList } from './ItemList';
import type { ListItem, View } from './listing';
import { SearchField } from './SearchField';

interface Props {
  contents: Contents;
  view: View;
  items: ListItem[];
  selected: ListItem | undefined;
  typed: string;
  now: Date;
  onView(view: View): void;
  onType(typed: string): void;
  onSelect(id: string): void;
}

function describe(view: View, words: Words): { title: string; empty: EmptyStateProps } {
  const { companion, followUps, patients, search } = words;
  const emptyList = (icon: EmptyStateProps['icon'], title: string) => ({ icon, title, message: companion.emptyList });
  switch (view.kind) {
    case 'area':
      return { title: view.area.name, empty: emptyList(Hospital, patients.list.empty.title) };
    case 'followUps':
      return { title: followUps.title, empty: emptyList(ListChecks, followUps.empty.title) };
    case 'discharged':
      return { title: patients.discharge.status, empty: emptyList(Archive, companion.noneDischarged) };
    case 'search':
      return { title: search.eyebrow, empty: { icon: SearchX, ...search.noMatch } };
  }
}

export function ListPane({ contents, view, items, selected, typed, now, onView, onType, onSelect }: Props): ReactNode {
  const words = useWords();
  const list = useRef<HTMLUListElement>(null);
  const { title, empty } = describe(view, words);
  const tally = view.kind === 'followUps' ? words.followUps.scope : words.areas.patients;

  useEffect(() => list.current?.focus(), []);

  function enterList(event: KeyboardEvent): void {
    if (event.key !== 'ArrowDown' && event.key !== 'Enter') return;
    event.preventDefault();
    list.current?.focus();
  }

  return (
    <div className="flex max-h-[75vh] min-h-0 flex-col border-b border-line md:max-h-none md:border-b-0 md:border-e">
      <div className="flex flex-col gap-2.5 px-gutter pb-2 pt-5">
        <div>
          <p role="status" className="font-strong text-label text-accent-ink">
            {tally(items.length)}
          </p>
          <h1 className="font-heavy text-title">
            <bdi>{title}</bdi>
          </h1>
        </div>
        <SearchField typed={typed} onType={onType} onKeyDown={enterList} />
        {view.kind === 'area' && selected && (
          <AreaSort area={view.area} onChange={(area) => onView({ kind: 'area', area })} />
        )}
      </div>
      {selected ? (
        <ItemList ref={list} label={title} items={items} selected={selected} now={now} onSelect={onSelect} />
      ) : (
        <EmptyState {...empty} />
      )}
      {view.kind === 'search' && items.length === MAX_HITS && (
        <p className="border-t border-line px-gutter py-3 text-caption text-soft">{words.search.more(MAX_HITS)}</p>
      )}
      {view.kind === 'area' && selected && <AreaPrinting contents={contents} area={view.area} />}
    </div>
  );
}
