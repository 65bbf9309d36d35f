import { Archive, Hospital, ListChecks, NotebookPen, SearchX } from 'lucide-react';
import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import type { Contents } from '../contents';
import { useCopied } from '../copied-patients';
import { EmptyState, type EmptyStateProps } from '../kit/EmptyState';
import { AreaPrinting, AreaSort } from './AreaTools';
import { ItemList } from './ItemList';
import type { ListItem, View } from './listing';
import { SearchField } from './SearchField';
import type { Search } from './use-search';

interface Props {
  contents: Contents;
  view: View;
  items: ListItem[];
  selected: ListItem | undefined;
  typed: string;
  /** Its results take the place of the view's rows. */
  search: Search | null;
  now: Date;
  onView(view: View): void;
  onType(typed: string): void;
  onSelect(id: string): void;
}

function describe(view: View, words: Words): { title: string; empty: EmptyStateProps } {
  const { companion, followUps, patients } = words;
  const emptyList = (icon: EmptyStateProps['icon'], title: string) => ({ icon, title, message: companion.emptyList });
  switch (view.kind) {
    case 'area':
      return { title: view.area.name, empty: emptyList(Hospital, patients.list.empty.title) };
    case 'followUps':
      return { title: followUps.title, empty: emptyList(ListChecks, followUps.empty.title) };
    case 'discharged':
      return { title: patients.discharge.status, empty: emptyList(Archive, companion.noneDischarged) };
    case 'notesToday':
      return { title: companion.notesToday.title, empty: emptyList(NotebookPen, companion.notesToday.none) };
  }
}

export function ListPane(props: Props): ReactNode {
  const { contents, view, items, selected, typed, search, now, onView, onType, onSelect } = props;
  const words = useWords();
  const list = useRef<HTMLDivElement>(null);
  const copied = useCopied((ids) => items.filter(({ id }) => ids[id]).length);
  const { title, empty } = search
    ? { title: words.search.eyebrow, empty: { icon: SearchX, ...words.search.noMatch } }
    : describe(view, words);
  const area = !search && selected && view.kind === 'area' && view.area;

  function tally(rows: number): string {
    if (search || view.kind === 'area' || view.kind === 'discharged') return words.areas.patients(rows);
    return view.kind === 'followUps' ? words.followUps.scope(rows) : words.companion.copiedOf(copied, rows);
  }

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
            {search?.done === false ? words.common.loading : tally(items.length)}
          </p>
          <h1 className="font-heavy text-title">
            <bdi>{title}</bdi>
          </h1>
        </div>
        <SearchField typed={typed} onType={onType} onKeyDown={enterList} />
        {area && <AreaSort area={area} onChange={(sorted) => onView({ kind: 'area', area: sorted })} />}
      </div>
      {selected ? (
        <ItemList ref={list} label={title} items={items} selected={selected} now={now} onSelect={onSelect} />
      ) : (
        search?.done !== false && <EmptyState {...empty} />
      )}
      {search?.cut && (
        <p className="border-t border-line px-gutter py-3 text-caption text-soft">{words.search.more(items.length)}</p>
      )}
      {area && <AreaPrinting contents={contents} area={area} />}
    </div>
  );
}
