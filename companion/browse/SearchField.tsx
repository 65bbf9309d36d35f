import { Search } from 'lucide-react';
import { useRef, type KeyboardEventHandler, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { useShortcut } from '../use-shortcut';

const SHORTCUT = '/';

interface Props {
  typed: string;
  onType(typed: string): void;
  onKeyDown: KeyboardEventHandler;
}

export function SearchField({ typed, onType, onKeyDown }: Props): ReactNode {
  const { search } = useWords();
  const input = useRef<HTMLInputElement>(null);

  useShortcut(
    // On an Arabic keyboard the slash key types a letter.
    ({ key, code, ctrlKey, metaKey, target }) =>
      (key === SHORTCUT || code === 'Slash') && !ctrlKey && !metaKey && target !== input.current,
    () => {
      input.current?.focus();
      input.current?.select();
    },
  );

  return (
    <div role="search" className="relative flex items-center">
      <Search size={17} className="pointer-events-none absolute start-3.5 text-soft" />
      <input
        ref={input}
        type="search"
        data-testid="list-search"
        aria-label={search.label}
        aria-keyshortcuts={SHORTCUT}
        placeholder={search.field}
        // Form history and spell checking would copy a patient's name out of the page.
        autoComplete="off"
        spellCheck={false}
        value={typed}
        onChange={({ target }) => onType(target.value)}
        onKeyDown={(event) => (event.key === 'Escape' ? onType('') : onKeyDown(event))}
        className="min-h-11 w-full rounded-full border border-line bg-card pe-3.5 ps-10 placeholder:text-faint"
      />
      {typed === '' && (
        <kbd
          aria-hidden
          className="pointer-events-none absolute end-3 rounded-chip bg-well px-2.5 py-0.5 font-strong text-label text-soft"
        >
          {SHORTCUT}
        </kbd>
      )}
    </div>
  );
}
