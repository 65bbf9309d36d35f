import { useDeferredValue, useEffect, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import { EntryRow, rowId } from './EntryRow';
import type { Entry } from './listing';

/** Enough to fill a tall screen. */
const FIRST_ROWS = 20;
const PAGE_ROWS = 10;

interface Props {
  label: string;
  entries: Entry[];
  selected: Entry;
  now: Date;
  onSelect(id: string): void;
  ref: Ref<HTMLUListElement>;
}

export function EntryList({ label, entries, selected, now, onSelect, ref }: Props): ReactNode {
  // The first rows are drawn at once and the rest between keystrokes, so a long list is as quick as a short one.
  const complete = useDeferredValue(entries, []) === entries;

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
    onSelect(entries[Math.max(0, Math.min(entries.indexOf(selected) + step, entries.length - 1))]!.id);
  }

  return (
    <ul
      ref={ref}
      role="listbox"
      tabIndex={0}
      aria-label={label}
      aria-activedescendant={rowId(selected)}
      onKeyDown={move}
      className="group flex-1 scroll-py-2 overflow-y-auto px-gutter pb-4 pt-1 focus-visible:outline-none"
    >
      {(complete ? entries : entries.slice(0, FIRST_ROWS)).map((entry) => (
        <EntryRow key={entry.id} entry={entry} selected={entry === selected} now={now} onSelect={onSelect} />
      ))}
    </ul>
  );
}
