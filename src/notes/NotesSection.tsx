import { useState, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { useClockValue, useToday } from '@/time/use-now';
import { FoldRow } from '@/ui/lists/FoldRow';
import { Loaded } from '@/ui/Loaded';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useStartNote } from './NewNoteButton';
import { readSomeNotes, type NewestNotes } from './note-queries';
import { recentNotes } from './note-reading';
import { NoteCard } from './NoteCard';

const EARLIER_STEP = 10;
const ROW = 'border-t border-line';

interface Props {
  patientId: string;
  notes: NewestNotes;
  /** A note that has to show, however old. */
  wanted?: { id: string; ref: Ref<View>; onLayout(): void };
}

interface SliceProps extends Omit<Props, 'notes'> {
  today: string;
  from: number;
  to: number;
}

function NoteSlice({ patientId, today, from, to, wanted }: SliceProps): ReactNode {
  const { id, ...marked } = wanted ?? {};
  const query = useLiveQuery({
    key: ['some-notes', patientId, from, id],
    read: (reader) => readSomeNotes(reader, patientId, to - from, { id, skip: from }),
    topics: [`notes:${patientId}`],
  });
  return (
    <Loaded query={query}>
      {(notes) => notes.map((note) => <NoteCard key={note.id} note={note} today={today} {...marked} />)}
    </Loaded>
  );
}

/** Rows for a card: today's notes, or else the latest, with the earlier ones folded away. */
export function NotesSection({ patientId, notes: { newest, total }, wanted }: Props): ReactNode {
  const words = useWords().notes;
  const today = useToday();
  const startNote = useStartNote(patientId);
  const recent = useClockValue((now) => newest.indexOf(recentNotes(newest, now).at(-1)!) + 1);
  const [slices, setSlices] = useState(0);
  const shown = newest.slice(0, Math.max(recent, 1));
  const sliceStart = (slice: number): number => shown.length + slice * EARLIER_STEP;
  const { id: wantedId, ...marked } = wanted ?? {};

  if (total === 0)
    return (
      <Touchable onPress={startNote} className={`min-h-11 justify-center px-3.5 ${ROW}`}>
        <Text variant="label" tone="faint">
          {words.none}
        </Text>
      </Touchable>
    );
  return (
    <>
      <Text level={2} variant="label" tone="soft" className={`bg-well px-3.5 py-0.5 ${ROW}`}>
        {recent > 0 ? words.today : words.latestInstead}
      </Text>
      {shown.map((note) => (
        <NoteCard key={note.id} note={note} today={today} {...(note.id === wantedId && marked)} />
      ))}
      {total > shown.length && (
        <FoldRow
          label={words.earlier(total - shown.length)}
          expanded={slices > 0}
          onPress={() => setSlices(slices > 0 ? 0 : 1)}
          className={ROW}
        />
      )}
      {wanted && slices === 0 && shown.every(({ id }) => id !== wantedId) && (
        <NoteSlice patientId={patientId} today={today} from={0} to={1} wanted={wanted} />
      )}
      {Array.from({ length: slices }, (_, slice) => (
        <NoteSlice
          key={slice}
          patientId={patientId}
          today={today}
          from={sliceStart(slice)}
          to={sliceStart(slice + 1)}
        />
      ))}
      {slices > 0 && sliceStart(slices) < total && (
        <FoldRow label={words.showMore} expanded={false} onPress={() => setSlices(slices + 1)} className={ROW} />
      )}
    </>
  );
}
