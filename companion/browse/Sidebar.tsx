import { Archive, Hospital, ListChecks, Lock, NotebookPen, type LucideIcon } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { fullTime } from '@/documents/record-text';
import { useWords } from '@/i18n/use-words';
import { classes } from '@/ui/classes';
import type { Contents } from '../contents';
import { Brand } from '../kit/Brand';
import { Button } from '../kit/Button';
import { LanguageSwitch } from '../kit/LanguageSwitch';
import { itemsIn, type View } from './listing';

interface Props {
  contents: Contents;
  today: string;
  /** Null while search results are shown. */
  view: View | null;
  onView(view: View): void;
  onClose(): void;
}

const keyOf = (view: View): string => (view.kind === 'area' ? view.area.id : view.kind);

export const Sidebar = memo(function Sidebar({ contents, today, view: current, onView, onClose }: Props): ReactNode {
  const words = useWords();
  const { areas, header } = contents;

  function link(view: View, Icon: LucideIcon, label: string): ReactNode {
    const here = current !== null && keyOf(view) === keyOf(current);
    return (
      <button
        key={keyOf(view)}
        type="button"
        data-testid={view.kind === 'area' ? 'area-row' : undefined}
        aria-current={here}
        onClick={() => onView(view)}
        className={classes(
          'flex min-h-11 shrink-0 items-center gap-2.5 rounded-sheet px-3.5 py-1.5 text-start font-strong',
          here ? 'bg-accent text-on-accent' : 'text-soft hover:bg-well',
          view.kind === 'notesToday' && 'lg:mt-4',
        )}
      >
        <Icon size={18} className="shrink-0" />
        <span className="flex-1">
          <bdi>{label}</bdi>
        </span>
        <span className="shrink-0 text-label">{itemsIn(contents, view, today).length}</span>
      </button>
    );
  }

  return (
    <header className="flex flex-wrap items-center gap-3 border-b border-line p-3 lg:min-h-0 lg:flex-col lg:flex-nowrap lg:items-stretch lg:border-b-0 lg:border-e">
      <div className="grow px-2 lg:grow-0 lg:py-3">
        <Brand />
      </div>
      <nav
        aria-label={words.companion.lists}
        className="order-last flex w-full gap-1 overflow-auto p-1 lg:order-none lg:flex-1 lg:flex-col"
      >
        {areas.map((area) => link({ kind: 'area', area }, Hospital, area.name))}
        {link({ kind: 'notesToday' }, NotebookPen, words.companion.notesToday.title)}
        {link({ kind: 'followUps' }, ListChecks, words.followUps.title)}
        {link({ kind: 'discharged' }, Archive, words.patients.discharge.status)}
      </nav>
      <div className="px-2 text-caption text-soft">
        <p className="font-strong text-ink">{words.companion.readOnly[header.kind]}</p>
        <p>{words.companion.madeAt(fullTime(header.createdAt, words))}</p>
      </div>
      <div className="lg:px-1">
        <LanguageSwitch />
      </div>
      <Button icon={Lock} label={words.common.close} onClick={onClose} className="lg:m-1" />
    </header>
  );
});
