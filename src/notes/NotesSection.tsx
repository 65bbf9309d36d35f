import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Note } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { useClockValue, useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { SectionLabel } from '@/ui/lists/Rows';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useStartNote } from './NewNoteButton';
import { recentNotes } from './note-reading';
import { NoteCard } from './NoteCard';

const EARLIER_STEP = 10;

export const NotesSection = memo(function NotesSection({
  patientId,
  notes,
}: {
  patientId: string;
  notes: Note[];
}): ReactNode {
  const words = useWords().notes;
  const today = useToday();
  const startNote = useStartNote(patientId);
  const recentIds = useClockValue((now) =>
    recentNotes(notes, now)
      .map(({ id }) => id)
      .join(' '),
  ).split(' ');
  const [earlierShown, setEarlierShown] = useState(0);
  const recent = notes.filter(({ id }) => recentIds.includes(id));
  const earlier = notes.filter(({ id }) => !recentIds.includes(id));
  const cards = (shown: Note[]): ReactNode =>
    shown.map((note) => <NoteCard key={note.id} note={note} notes={notes} today={today} />);

  return (
    <View className="my-2 gap-2">
      <SectionLabel>{words.today}</SectionLabel>
      {recent.length === 0 && (
        <Touchable onPress={startNote} className={`${CARD} px-card py-3.5`}>
          <Text tone="faint">{words.none}</Text>
        </Touchable>
      )}
      {cards(recent)}
      {earlier.length > 0 && (
        <Button
          small
          look="tinted"
          icon={earlierShown ? ChevronUp : ChevronDown}
          aria-expanded={earlierShown > 0}
          label={words.earlier(earlier.length)}
          onPress={() => setEarlierShown(earlierShown ? 0 : EARLIER_STEP)}
        />
      )}
      {cards(earlier.slice(0, earlierShown))}
      {earlierShown > 0 && earlierShown < earlier.length && (
        <Button
          small
          look="plain"
          label={words.showMore}
          onPress={() => setEarlierShown(earlierShown + EARLIER_STEP)}
        />
      )}
    </View>
  );
});
