import { useDeferredValue, useEffect, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import { useWords } from '@/i18n/use-words';
import { ItemRow, rowId } from './ItemRow';
import type { ListItem } from './listing';

/** Enough to fill a tall screen. */
const FIRST_ROWS = 20;
const PAGE_ROWS = 10;

interface Props {
  label: string;
  items: ListItem[];
  selected: ListItem;
  now: Date;
  onSelect(id: string): void;
  ref: Ref<HTMLDivElement>;
}

export function ItemList({ label, items, selected, now, onSelect, ref }: Props): ReactNode {
  const { search } = useWords();
  // The first rows are drawn at once and the rest between keystrokes, so a long list is as quick as a short one.
  const complete = useDeferredValue(items, []) === items;

  useEffect(() => {
    document.getElementById(rowId(selected))?.scrollIntoView({ block: 'nearest' });
  }, [selected, complete]);

  function move(event: KeyboardEvent): void {
    const steps = {
      ArrowDown: 1,
      ArrowUp: -1,
      PageDown: PAGE_ROWS,
      PageUp: -PAGE_ROWS,
      End: Infinity,
      Home: -Infinity,
    };
    const step = steps[event.key as keyof typeof steps];
    if (!step) return;
    event.preventDefault();
    onSelect(items[Math.max(0, Math.min(items.indexOf(selected) + step, items.length - 1))]!.id);
  }

  function rowsOf(group: ListItem['group']): ReactNode {
    const rows = (complete ? items : items.slice(0, FIRST_ROWS))
      .filter((item) => item.group === group)
      .map((item) => <ItemRow key={item.id} item={item} selected={item === selected} now={now} onSelect={onSelect} />);
    if (!group || rows.length === 0) return rows;
    return (
      <div role="group" aria-label={search[group]}>
        <p aria-hidden className="py-2 font-strong text-label text-soft">
          {search[group]}
        </p>
        {rows}
      </div>
    );
  }

  return (
    <div
      ref={ref}
      role="listbox"
      tabIndex={0}
      aria-label={label}
      aria-activedescendant={rowId(selected)}
      onKeyDown={move}
      className="group flex-1 scroll-py-2 overflow-y-auto px-gutter pb-4 pt-1 focus-visible:outline-none"
    >
      {rowsOf(undefined)}
      {rowsOf('similar')}
      {rowsOf('inRecord')}
    </div>
  );
}
