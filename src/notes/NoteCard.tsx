import { router } from 'expo-router';
import { useMemo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { useWords } from '@/i18n/use-words';
import { describeTime } from '@/time/describe-time';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { ReadNote } from './note-queries';
import { noteTitle, ownPassages } from './note-reading';

const NOTE_TEXTS = ['title', 'body'];

export function NoteCard({
  note,
  today,
  ...view
}: {
  note: ReadNote;
  today: string;
  ref?: Ref<View>;
  onLayout?(): void;
}): ReactNode {
  const words = useWords();
  const passages = useMemo(() => ownPassages(note, words.direction), [note, words]);
  const older = note.noteDate !== today;
  return (
    <View {...view} testID="note-card" className="border-t border-line">
      <Touchable className="px-3.5 py-2" onPress={() => router.push(`/patient/${note.patientId}/note/${note.id}`)}>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" tone="accent-ink" className="shrink">
            {noteTitle(note, words)}
          </Text>
          <Text variant="caption" weight={older ? 'strong' : 'regular'} tone={older ? 'warn' : 'faint'}>
            {describeTime(note.createdAt, today, words)}
          </Text>
        </View>
        {passages.map(({ text, carried, continuing }, index) => (
          <Paragraphs
            key={index}
            continuing={continuing}
            testID={carried ? 'carried-lines' : 'new-lines'}
            tone={carried ? 'faint' : 'ink'}
          >
            {text}
          </Paragraphs>
        ))}
      </Touchable>
      <EarlierVersionsButton patientId={note.patientId} ownerId={note.id} fields={NOTE_TEXTS} />
    </View>
  );
}
