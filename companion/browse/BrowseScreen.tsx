import { millisecondsInMinute } from 'date-fns/constants';
import { UserRound } from 'lucide-react';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useWords } from '@/i18n/use-words';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import type { Contents } from '../contents';
import { EmptyState } from '../kit/EmptyState';
import { PatientPane, type PaneChoices } from '../patient/PatientPane';
import { itemsIn, listHolding, type View } from './listing';
import { ListPane } from './ListPane';
import { Sidebar } from './Sidebar';
import { useSearch } from './use-search';

export function BrowseScreen({ contents, onClose }: { contents: Contents; onClose(): void }): ReactNode {
  const words = useWords();
  const [area] = contents.areas;
  const [view, setView] = useState<View>(area ? { kind: 'area', area } : { kind: 'followUps' });
  const [typed, setTyped] = useState('');
  const [selectedId, select] = useState<string>();
  // Kept from one patient to the next, for going down the list and copying each one's note.
  const [choices, setChoices] = useState<PaneChoices>({ tab: 'record' });
  const [now, setNow] = useState(() => new Date());

  const today = calendarDate(now);
  const listed = useMemo(() => itemsIn(contents, view, today), [contents, view, today]);
  const search = useSearch(contents, typed, view);
  const items = search?.items ?? listed;
  const selected = items.find(({ id }) => id === selectedId) ?? items[0];

  const show = useLatestCallback((next: View) => {
    if (selected) select(selected.id);
    // That list is for copying, from its top.
    if (next.kind === 'notesToday') {
      select(undefined);
      setChoices({ ...choices, tab: 'template' });
    }
    setView(next);
    setTyped('');
  });

  const choose = useLatestCallback((id: string) => {
    if (items.some((item) => item.id === id && item.hit)) setChoices({ ...choices, tab: 'record' });
    select(id);
  });

  /** Ending a search keeps the patient that it found, in their own list. */
  function type(query: string): void {
    if (isBlank(query) && search && selected) show(listHolding(contents, selected.patient, view));
    else setTyped(query);
  }

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="md:grid md:h-screen md:grid-cols-1 md:grid-rows-[auto_minmax(0,1fr)] lg:grid-cols-[14.5rem_minmax(0,1fr)] lg:grid-rows-1">
      <Sidebar contents={contents} today={today} view={search ? null : view} onView={show} onClose={onClose} />
      <main className="md:grid md:grid-cols-[22rem_minmax(0,1fr)] md:grid-rows-1">
        <ListPane
          {...{ contents, view, items, selected, typed, search, now }}
          onView={show}
          onType={type}
          onSelect={choose}
        />
        {selected ? (
          <PatientPane
            key={selected.patient.id}
            {...{ contents, choices, now }}
            patient={selected.patient}
            place={selected.hit?.place}
            onChoices={setChoices}
          />
        ) : (
          <EmptyState icon={UserRound} {...words.patients.list.choose} />
        )}
      </main>
    </div>
  );
}
